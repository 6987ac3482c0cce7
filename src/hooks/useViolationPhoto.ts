import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchViolationPhoto } from '../api/checks';
import { resolveFileUrl } from '../utils/links';
import { useRuntime } from './useRuntime';

/** Loads the photo at `url` into memory. It is a mutation, so that it never reaches the stored cache. */
export function useViolationPhoto(url: string) {
  const { apiClient, config } = useRuntime();
  const { mutate, data, isError } = useMutation({
    mutationFn: (photoUrl: string) =>
      fetchViolationPhoto(apiClient, resolveFileUrl(config.apiUrl, photoUrl)),
  });
  useEffect(() => mutate(url), [mutate, url]);
  return { dataUri: data, isError, retry: () => mutate(url) };
}
