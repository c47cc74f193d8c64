import type { DiagnosisSummary } from '@tidebell/shared';
import { Banner } from '../../ui';
import { notesAt, type NotePlace } from './notes';

export function NoteBanners({ place, notes }: { place: NotePlace; notes: DiagnosisSummary['notes'] }) {
  return notesAt(place, notes).map(({ code, text }) => <Banner key={code} message={text} />);
}
