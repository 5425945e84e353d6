import axios from 'axios';
import { useEffect, useState } from 'react';
import { startSession } from '../../src/store/session';
import { createStore } from '../../src/store/createStore';
import { FakeStorePanel } from './FakeStorePanel';

const POLL_INTERVAL_MS = 1500;

/** Polls a `/dev` list route. It keeps the last result while the API is starting or stopped. */
function usePolledItems(url) {
  const [items, setItems] = useState([]);
  useEffect(() => {
    const loadItems = () =>
      axios.get(url).then(({ data }) => setItems(data.items), console.warn);
    loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);
  return items;
}

function LatestMail({ apiUrl }) {
  const [mail] = usePolledItems(`${apiUrl}/dev/mail`);
  return (
    <section>
      <h2>Latest mail</h2>
      <small>{mail ? `To ${mail.to}` : 'Sign-in codes appear here.'}</small>
      {mail && <pre>{mail.text}</pre>}
    </section>
  );
}

function DemoMembers({ apiUrl }) {
  const members = usePolledItems(`${apiUrl}/dev/members`);

  async function signIn(email) {
    const { data } = await axios.post(`${apiUrl}/dev/sign-in`, { email });
    // This stores the session, and the app restores it on reload.
    await createStore().dispatch(startSession(data));
    window.location.assign('/');
  }

  return (
    <section>
      <h2>Sign in as a demo member</h2>
      {members.map(member => (
        <button key={member.email} onClick={() => signIn(member.email)}>
          {member.displayName} {member.isModerator && '(moderator)'}
          <small>{member.headline}</small>
        </button>
      ))}
    </section>
  );
}

export function DevPanel({ apiUrl }) {
  const [isOpen, setIsOpen] = useState(window.innerWidth >= 1000);
  return (
    <details open={isOpen} onToggle={event => setIsOpen(event.target.open)}>
      <summary>Dev tools</summary>
      {isOpen && <LatestMail apiUrl={apiUrl} />}
      {isOpen && <FakeStorePanel />}
      {isOpen && <DemoMembers apiUrl={apiUrl} />}
    </details>
  );
}
