import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { TabScreen } from '../../layout';
import { GuestPrompt, PagedList } from '../../shared';
import { EmptyState } from '../../ui';
import { PostCard } from './PostCard';
import { usePosts } from './usePosts';

export function InsightsScreen() {
  const { t } = useTranslation(['insights', 'common']);
  const user = useUser();
  const query = usePosts();
  return (
    <TabScreen scroll={!user} title={t('common:tabs.insights')}>
      {user ? (
        <PagedList query={query} empty={<EmptyState icon={MessagesSquare} title={t('empty')} hint={t('emptyHint')} />}>
          {(post) => <PostCard post={post} />}
        </PagedList>
      ) : (
        <GuestPrompt icon={MessagesSquare} title={t('guest.title')} hint={t('guest.hint')} />
      )}
    </TabScreen>
  );
}
