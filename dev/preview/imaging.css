.camera-scene,
.camera-scene img {
  position: absolute;
  inset: 0;
  width: 100%;
  margin: auto;
  overflow: hidden;
  pointer-events: none;
}
/* A sample is shorter than the screen, so a blurred copy continues it above and below. */
.camera-scene .surroundings {
  height: 100%;
  filter: blur(12px);
  transform: scale(1.1, 1.05);
  object-fit: fill;
  opacity: 0.55;
}
.camera-scene .subject {
  mask-image: linear-gradient(transparent, black 6%, black 94%, transparent);
}
.photo-picker {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 0 0 48px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color-scheme: light dark;
}
.photo-picker::backdrop {
  background: #00000080;
}
.photo-picker header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
}
.photo-picker h2 {
  margin: 0;
  font-size: 17px;
}
.photo-picker :is(button, label) {
  padding: 0;
  border: 0;
  background: none;
  color: light-dark(#0062cc, #409cff);
  font-size: 16px;
  text-align: left;
  cursor: pointer;
}
.photo-picker header :is(button, label) {
  padding: 18px 16px;
}
.photo-picker header label {
  text-align: right;
}
.photo-picker input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
}
.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
