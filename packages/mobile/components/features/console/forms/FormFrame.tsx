import type { ContentDrafts, ContentInputs, ContentKind, Piece } from '@tidebell/shared';
import type { PropsWithChildren } from 'react';
import { useController, useFormState, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { themedStyles } from '../../../../theme';
import { Header, Screen } from '../../../layout';
import { Banner, Button, Row } from '../../../ui';
import { usePieceState } from '../usePieceState';
import { DeletePiece } from './DeletePiece';
import { useSavePiece } from './useSavePiece';

interface FormFrameProps<Kind extends ContentKind> {
  kind: Kind;
  /** As it was when the form opened. */
  piece: Piece | undefined;
  form: UseFormReturn<ContentInputs[Kind], unknown, ContentDrafts[Kind]>;
}

/** The screen around a piece's fields: publishing, saving out of sight, deleting, and the question before leaving. */
export function FormFrame<Kind extends ContentKind>({
  kind,
  piece,
  form,
  children,
}: PropsWithChildren<FormFrameProps<Kind>>) {
  const { t } = useTranslation('console');
  const styles = useStyles();
  const stateOf = usePieceState();
  const { control, handleSubmit, getValues } = form;
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const { onChange: setHidden } = useController({ control, name: 'hidden' as Path<ContentInputs[Kind]> }).field;
  const leave = useDiscardGuard(isDirty);
  const { save, saving, failure } = useSavePiece(kind, piece, leave);

  const submitting = (hidden: boolean) => ({
    loading: saving?.hidden === hidden,
    disabled: saving?.hidden === !hidden,
    style: styles.button,
    onPress() {
      setHidden(hidden);
      void handleSubmit(() => save(getValues()))();
    },
  });

  const isOut = piece?.hidden === false;
  const problem = isSubmitted && Object.keys(errors).length > 0 ? t('incomplete') : failure;
  const footer = (
    <>
      {problem ? <Banner tone="red" message={problem} /> : null}
      <Row wrap>
        <Button variant="outline" label={t(isOut ? 'hide' : 'saveDraft')} {...submitting(true)} />
        <Button label={t(isOut ? 'publishChanges' : 'publish')} {...submitting(false)} />
      </Row>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t(`noun.${kind as ContentKind}`)}
          subtitle={piece && t(`state.${stateOf(piece)}`)}
          actions={piece && <DeletePiece kind={kind} piece={piece} onDeleted={leave} />}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({ button: { flexGrow: 1 } }));
