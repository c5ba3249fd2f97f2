import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

export type Order = Schema<'Order'>;
export type OrderKind = Schema<'OrderKind'>;
export type OrderRole = Schema<'OrderRole'>;

const ORDERS_KEY = 'orders';
const LIVE_TOPIC = 'orders';

/** A card settles in seconds, while staff confirm a bank transfer by hand. */
export const POLL_INTERVALS_MS: Record<Order['payment_method'], number> = {
  card: 2_000,
  bank_transfer: 30_000,
};

function createOrderQueryOptions(orderId: string) {
  return queryOptions({
    queryKey: [ORDERS_KEY, 'detail', orderId],
    queryFn: ({ signal }) => api.get('/orders/{order_id}', { path: { order_id: orderId }, signal }),
    staleTime: 0,
    refetchInterval: ({ state: { data: order } }) =>
      order?.status === 'pending' && POLL_INTERVALS_MS[order.payment_method],
    meta: { persist: 'recent', liveTopic: LIVE_TOPIC },
  });
}

/** Polls the order while it is pending. */
export function useOrder(orderId: string) {
  const queryClient = useQueryClient();
  const query = useQuery({ ...createOrderQueryOptions(orderId), enabled: useIsSignedIn() });
  const status = query.data?.status;
  const previousStatus = useRef(status);

  // A new status can mark the listing "Deposit paid" or sold on any screen that shows it.
  useEffect(() => {
    const hasChanged = previousStatus.current !== undefined && previousStatus.current !== status;
    if (hasChanged) void queryClient.invalidateQueries();
    previousStatus.current = status;
  }, [queryClient, status]);

  return query;
}

export function useOrders(role: OrderRole | undefined) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [ORDERS_KEY, 'list', role],
    queryFn: ({ pageParam, signal }) =>
      api.get('/orders', { query: { role, page: pageParam }, signal }),
    meta: { persist: 'recent', liveTopic: LIVE_TOPIC },
  });
}

/** The user's pending or paid order for a listing, as its buyer or its seller. */
export function useExclusiveOrder(listingId: string, { enabled }: { enabled: boolean }) {
  const isSignedIn = useIsSignedIn();
  return useQuery({
    queryKey: [ORDERS_KEY, 'listing', listingId],
    queryFn: ({ signal }) => api.get('/orders', { query: { listing_id: listingId }, signal }),
    select: (page) => page.results.find(({ status }) => status === 'pending' || status === 'paid'),
    enabled: enabled && isSignedIn,
    meta: { liveTopic: LIVE_TOPIC },
  });
}

function useOrderMutation<Variables>(mutationFn: (variables: Variables) => Promise<Order>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (order) =>
      queryClient.setQueryData(createOrderQueryOptions(order.id).queryKey, order),
    // A refusal also means that the cached orders are out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [ORDERS_KEY] }),
  });
}

export function usePlaceOrder() {
  return useOrderMutation((body: Schema<'OrderCreateRequest'>) => api.post('/orders', { body }));
}

export function useCancelOrder() {
  return useOrderMutation((orderId: string) =>
    api.post('/orders/{order_id}/cancel', { path: { order_id: orderId } }),
  );
}
