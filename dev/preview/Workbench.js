import { useState } from 'react';

import { clearBrowserStorage } from './browserStorage';
import { BillingSection } from './panel/BillingSection';
import { CameraSection } from './panel/CameraSection';
import { DeviceSection } from './panel/DeviceSection';
import { EventLog } from './panel/EventLog';
import { PermissionsSection } from './panel/PermissionsSection';
import { SpeechSection } from './panel/SpeechSection';
import { StorageSection } from './panel/StorageSection';

/** The phone's frame, and the panel that controls the simulated device. */
export function Workbench() {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = () => setLaunchCount(launchCount + 1);
  return (
    <main className="workbench">
      <iframe
        key={launchCount}
        title="Lisan"
        src={location.href}
        className="phone"
      />
      <aside className="panel">
        <header>
          <h1>Simulated device</h1>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => clearBrowserStorage().then(restartApp)}>
            Reinstall app
          </button>
        </header>
        <div className="sections">
          <DeviceSection />
          <PermissionsSection />
          <BillingSection />
          <SpeechSection />
          <CameraSection />
          <StorageSection />
          <EventLog />
        </div>
      </aside>
    </main>
  );
}
