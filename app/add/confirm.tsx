import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/add/AccountFormScreen';

export default function ConfirmAccountRoute(): ReactElement {
  return <AccountFormScreen title="Confirm account" />;
}
