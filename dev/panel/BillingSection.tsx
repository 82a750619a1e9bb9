import type { ReactElement } from 'react';

import { ChoiceRow } from 'components/ui/ChoiceRow';
import { GroupLabel } from 'components/ui/GroupLabel';
import { RowGroup } from 'components/ui/RowGroup';
import { PLAN_IDS, type PlanId } from 'domain/tiers/entitlement';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { verifyEntitlement } from 'store/actions/entitlementActions';

import { PURCHASE_OUTCOMES } from '../fakes/fakeBilling';
import type { SectionProps } from './standIns';
import { SwitchRow } from './SwitchRow';

export function BillingSection({
  standIns: { billing },
  setControls,
}: SectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const ownedPlan = useAppSelector((state) => state.tier.entitlement?.plan);

  async function setOwnedPlan(plan: PlanId | 'none'): Promise<void> {
    await billing.setOwnedPlan(plan === 'none' ? null : plan);
    await dispatch(verifyEntitlement());
  }

  return (
    <>
      <GroupLabel title='Store' />
      <RowGroup>
        <ChoiceRow
          title='Owned plan'
          values={['none', ...PLAN_IDS]}
          value={ownedPlan ?? 'none'}
          getLabel={String}
          onChange={setOwnedPlan}
        />
        <ChoiceRow
          title='Next purchase'
          values={PURCHASE_OUTCOMES}
          value={billing.controls.purchaseOutcome}
          getLabel={String}
          onChange={(purchaseOutcome) =>
            setControls(billing.controls, { purchaseOutcome })
          }
        />
        <SwitchRow
          title='Store unreachable'
          isOn={billing.controls.isUnreachable}
          onChange={(isUnreachable) =>
            setControls(billing.controls, { isUnreachable })
          }
        />
      </RowGroup>
    </>
  );
}
