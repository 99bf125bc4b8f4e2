import { BILLING_OPTIONS } from '../../fakes/billing';
import { Section, SelectField } from './fields';

const LABELS = {
  subscription: 'Subscription (after a restart)',
  purchaseOutcome: 'Purchase outcome',
  storeFault: 'Store fault',
};

export function BillingSection() {
  return (
    <Section title="Store">
      {Object.entries(BILLING_OPTIONS).map(([name, options]) => (
        <SelectField
          key={name}
          name={name}
          label={LABELS[name]}
          options={options}
        />
      ))}
    </Section>
  );
}
