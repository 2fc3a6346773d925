import { useStore } from 'zustand';
import type { StoreSheet } from '../../fakes/billing';
import { PanelButton, SystemDialog } from '../controls';
import { device } from '../device';
import { describeAccount } from './describeAccount';

const { billing } = device;

function PurchaseDialog({ kind, product }: Exclude<StoreSheet, { kind: 'manage' }>) {
  const price = `${product.displayPrice} per ${product.plan === 'monthly' ? 'month' : 'year'}`;
  return (
    <SystemDialog title={kind === 'buy' ? 'Confirm subscription' : 'Confirm plan change'}>
      <div>
        Hushleaf Pro: {product.trialDays ? `${product.trialDays} days free, then ${price}` : price}
      </div>
      <p>This is the simulator’s store. Nothing is charged.</p>
      <PanelButton label="Confirm" onClick={() => billing.closeSheet(true)} />
      <PanelButton label="Cancel" onClick={() => billing.closeSheet(false)} />
    </SystemDialog>
  );
}

function ManagementDialog() {
  const { account } = useStore(billing.state);
  return (
    <SystemDialog title="Store subscriptions">
      <p>{describeAccount(account)}</p>
      {account?.purchase?.state === 'active' && (
        <PanelButton
          label={account.purchase.renewalPlan ? 'Cancel subscription' : 'Resubscribe'}
          onClick={() =>
            billing.controlStore(
              account.purchase?.renewalPlan === null
                ? { operation: 'switchPlan', plan: account.purchase.plan }
                : { operation: 'cancelRenewal' },
            )
          }
        />
      )}
      <PanelButton label="Done" onClick={() => billing.closeSheet(true)} />
    </SystemDialog>
  );
}

export function StoreDialogs() {
  const { sheet } = useStore(billing.sheetState);
  if (!sheet) return null;
  return sheet.kind === 'manage' ? <ManagementDialog /> : <PurchaseDialog {...sheet} />;
}
