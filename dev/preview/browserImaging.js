import './imaging.css';

import { useStore } from 'zustand';

import { computeDownscaledSize } from '../../src/services/scan/imageSize';
import { createFakeCamera } from '../fakes/camera';
import { createFakeGallery } from '../fakes/gallery';
import { createFakeImageEditor } from '../fakes/imageEditor';
import { openPhotoPicker } from './photoPicker';
import { readBytes, readSamplePhoto, SAMPLE_PHOTOS } from './samplePhotos';

/** The fake camera, gallery and image editor, on real images. */
export function createBrowserImaging(environment) {
  const { controls } = environment;
  return {
    camera: createFakeCamera({
      ...environment,
      renderScene: () => <CameraScene controls={controls} />,
      readScene: () => readSamplePhoto(controls.getState().cameraScene),
    }),
    gallery: createFakeGallery({
      ...environment,
      choosePhoto: openPhotoPicker,
    }),
    imageEditor: createFakeImageEditor({ ...environment, downscaleImage }),
  };
}

function CameraScene({ controls }) {
  const { url } = SAMPLE_PHOTOS[useStore(controls, state => state.cameraScene)];
  return (
    <div className="camera-scene" style={{ '--photo': `url(${url})` }}>
      <img src={url} alt="" />
    </div>
  );
}

async function downscaleImage(bytes, maxDimension) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const size = computeDownscaledSize(bitmap, maxDimension);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: 0.85,
  });
  return { size, bytes: await readBytes(blob) };
}
