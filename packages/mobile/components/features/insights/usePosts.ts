import type { InfiniteData } from '@tanstack/react-query';
import { readingEndpoints, type TaggedPost } from '@tidebell/shared';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { queryClient, queryKeyOf } from '../../../lib/query-client';
import { reload, useContentPages } from '../research/useContent';

const feed = { queryKey: queryKeyOf(readingEndpoints.posts) };

function putFirst(post: TaggedPost): void {
  queryClient.setQueriesData<InfiniteData<TaggedPost[]>>(feed, (data) => {
    if (!data || data.pages.flat().some(({ id }) => id === post.id)) return data;
    const [newest, ...older] = data.pages;
    return { ...data, pages: [[post, ...newest], ...older] };
  });
}

export function usePosts() {
  const query = useContentPages('posts', readingEndpoints.posts);
  useSocketEvent('post', (post) => {
    putFirst(post);
    // An answer on its way would replace the list with one that may lack the post.
    if (!query.isSuccess || queryClient.isFetching(feed) > 0) void reload(readingEndpoints.posts);
  });
  return query;
}
