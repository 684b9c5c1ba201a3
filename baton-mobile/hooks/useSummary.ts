import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../lib/toast';
import { runCommand } from '../sync/command.sync';

/** A mutation, because each request counts toward the daily AI limit and must never be automatic. */
export function useSummary(conversationId: string): UseMutationResult<string, unknown, void> {
  return useMutation({
    mutationFn: async () => {
      const { text } = await runCommand('summarize', { conversation_id: conversationId });
      return text;
    },
    onError: showErrorToast,
  });
}
