import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/add/AccountFormScreen';

export default function ManualEntryRoute(): ReactElement {
  return <AccountFormScreen title="Enter manually" />;
}
