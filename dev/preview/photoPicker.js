import { createRoot } from 'react-dom/client';

import { readBytes, readSamplePhoto, SAMPLE_PHOTOS } from './samplePhotos';

/** Stands for the system's photo picker. Resolves to the chosen file's bytes, or to null. */
export async function openPhotoPicker() {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  try {
    return await new Promise(resolve =>
      root.render(<PhotoPicker onClose={resolve} />),
    );
  } finally {
    root.unmount();
    container.remove();
  }
}

function PhotoPicker({ onClose }) {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      aria-label="Photos"
      className="photo-picker"
      onClose={() => onClose(null)}
    >
      <header>
        <button onClick={() => onClose(null)}>Cancel</button>
        <h2>Photos</h2>
        <label>
          Browse…
          <input
            type="file"
            accept="image/*"
            onChange={event => onClose(readBytes(event.target.files[0]))}
          />
        </label>
      </header>
      <div className="photo-grid">
        {Object.entries(SAMPLE_PHOTOS).map(([name, { title, url }]) => (
          <button key={name} onClick={() => onClose(readSamplePhoto(name))}>
            <img src={url} alt={title} />
          </button>
        ))}
      </div>
    </dialog>
  );
}
