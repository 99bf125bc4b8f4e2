import { useStore } from 'zustand';

import { eventLog } from '../sharedState';
import { Section } from './fields';

/** What left the app, newest first: speech, share sheets, links and prompts. */
export function EventLog() {
  const events = useStore(eventLog, state => state.events);
  return (
    <Section title="System events">
      <ol className="events">
        {events.toReversed().map(({ type, ...details }, index) => (
          <li key={index}>
            <b>{type}</b> {Object.values(details).join(' · ')}
          </li>
        ))}
      </ol>
    </Section>
  );
}
