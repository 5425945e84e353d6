/** `outcome` is one of BILLING_OUTCOMES in dev/fakeBilling.js. */
function setBillingOutcome(page, outcome) {
  return page.evaluate(
    json => localStorage.setItem('fakeBillingOutcome', json),
    JSON.stringify(outcome),
  );
}

module.exports = { setBillingOutcome };
