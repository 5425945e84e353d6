/** Joins the truthy `facts` into one line: "Project · Paid · Remote". */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}
