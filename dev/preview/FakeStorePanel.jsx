import { useEffect, useState } from 'react';
import {
  BILLING_OUTCOMES,
  readBillingOutcome,
  setBillingOutcome,
} from '../fakeBilling';

export function FakeStorePanel() {
  const [outcome, setOutcome] = useState('');
  useEffect(() => {
    readBillingOutcome().then(setOutcome);
  }, []);

  function handleChange(event) {
    setOutcome(event.target.value);
    setBillingOutcome(event.target.value);
  }

  return (
    <section>
      <h2>Fake store</h2>
      <select aria-label="Fake store" value={outcome} onChange={handleChange}>
        {BILLING_OUTCOMES.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </section>
  );
}
