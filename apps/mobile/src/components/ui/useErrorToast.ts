import { useToast } from './Toast';
import { describeError } from '../../services/api/errors';

/** Returns a function that shows any caught error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ tone: 'error', message: describeError(error) });
}
