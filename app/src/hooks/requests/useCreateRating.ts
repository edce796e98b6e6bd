import { useMutation } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { BOOKINGS_KEY } from '@/services/queries/bookings';
import { REQUESTS_KEY } from '@/services/queries/service-requests';

export function useCreateRating() {
  return useMutation({
    mutationFn: (body: Schema<'RatingInput'>) => getData(api.POST('/api/v1/ratings', { body })),
    // A refusal can mean that another member of the stay has rated first.
    onSettled: (_rating, _error, { bookingId }) =>
      void queryClient.invalidateQueries({ queryKey: bookingId ? BOOKINGS_KEY : REQUESTS_KEY }),
  });
}
