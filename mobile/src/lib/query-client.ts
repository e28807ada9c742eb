import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

export const queryKeys = {
  local: (topics: readonly string[], key: readonly unknown[]) => ['local', topics, ...key] as const,
  /** For answers that only the server has. */
  server: (...key: unknown[]) => ['server', ...key] as const,
  /** For files, permissions and other things that the device knows outside its database. */
  device: (...key: unknown[]) => ['device', ...key] as const,
};

// With the default timer, a frame with the old data would be drawn first.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export async function refreshLocalQueries(changed: ReadonlySet<string>) {
  const predicate = ({ queryKey: [kind, topics] }: Query) =>
    kind === 'local' && (topics as string[]).some((topic) => changed.has(topic));
  // Dropped, so that a form never opens on an outdated record.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // A first read that is still under way would otherwise pass for fresh.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
