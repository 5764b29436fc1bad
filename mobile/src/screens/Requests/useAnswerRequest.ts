import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import type { RoomRequest, RoomRequestList } from '../../api/requests';

function moveToAnswered(list: RoomRequestList, request: RoomRequest): RoomRequestList {
  const isOther = ({ id }: RoomRequest) => id !== request.id;
  return {
    pending: list.pending.filter(isOther),
    answered: [request, ...list.answered.filter(isOther)],
  };
}

/** Sends an answer and updates the list: with that answer, or with the one that came first. */
export function useAnswerRequest<Answer>(sendAnswer: (answer: Answer) => Promise<RoomRequest>) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.requests;

  return useMutation({
    mutationFn: sendAnswer,
    onSuccess(request) {
      queryClient.setQueryData<RoomRequestList>(
        queryKey,
        (list) => list && moveToAnswered(list, request),
      );
    },
    async onError({ errorCode }) {
      if (errorCode === 'request_already_resolved') await queryClient.refetchQueries({ queryKey });
    },
  });
}
