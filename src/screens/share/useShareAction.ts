import { useState } from 'react';

type ShareStatus = 'idle' | 'sharing' | 'failed';

interface ShareAction {
  status: ShareStatus;
  /** Runs `share` unless another share is in progress. Never rejects. */
  startShare(share: () => Promise<void>): Promise<void>;
}

export function useShareAction(): ShareAction {
  const [status, setStatus] = useState<ShareStatus>('idle');

  async function startShare(share: () => Promise<void>): Promise<void> {
    if (status === 'sharing') {
      return;
    }
    setStatus('sharing');
    try {
      await share();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, startShare };
}
