import { useStore } from 'zustand';
import { PanelButton, PanelCheckbox, PanelSection } from '../controls';
import { device, openApp, showHomeScreen } from '../device';
import { describeAccount } from './describeAccount';

const { controlStore, state } = device.billing;

/** The store announces no expiry, so the app is sent to the background and back to notice it. */
async function expireSubscription() {
  await controlStore({ operation: 'expire' });
  if (device.lifecycle.state.getState().process !== 'foreground') return;
  showHomeScreen();
  openApp();
}

export function StoreSection() {
  const { account } = useStore(state);
  if (!device.apiUrl) {
    return (
      <PanelSection title="Store">
        <p>The store runs in the dev server. Start it with npm run dev.</p>
      </PanelSection>
    );
  }
  const isActive = account?.purchase?.state === 'active';
  return (
    <PanelSection title="Store">
      <p>{describeAccount(account)}</p>
      <PanelButton
        label="Renew"
        disabled={!account?.purchase}
        onClick={() => controlStore({ operation: 'renew' })}
      />
      <PanelButton label="Expire" disabled={!isActive} onClick={expireSubscription} />
      <PanelButton
        label="Refund"
        disabled={!isActive}
        onClick={() => controlStore({ operation: 'refund' })}
      />
      {account?.pendingPlan && (
        <>
          <PanelButton label="Approve" onClick={() => controlStore({ operation: 'approve' })} />
          <PanelButton label="Decline" onClick={() => controlStore({ operation: 'decline' })} />
        </>
      )}
      <PanelCheckbox
        label="Leave purchases pending"
        isChecked={account?.requiresApproval ?? false}
        onChange={(requiresApproval) =>
          controlStore({ operation: 'setRequiresApproval', requiresApproval })
        }
      />
      <PanelCheckbox
        label="Store offline"
        isChecked={account?.isOffline ?? false}
        onChange={(isOffline) => controlStore({ operation: 'setOffline', isOffline })}
      />
    </PanelSection>
  );
}
