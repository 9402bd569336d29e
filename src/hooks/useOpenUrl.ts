import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction';

/** Opens a URL in another app. `hasFailed` is set when the device has no app for it. */
export function useOpenUrl() {
  const [hasFailed, setHasFailed] = useState(false);
  const { startAction: openUrl } = useAsyncAction(
    ({ services }, url: string) => services.systemLinks.openUrl(url),
    {
      operation: 'systemLinks.openUrl',
      onSuccess: () => setHasFailed(false),
      onError: () => setHasFailed(true),
    },
  );
  return { openUrl, hasFailed };
}
