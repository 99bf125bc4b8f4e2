.camera-scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  pointer-events: none;
}
/* A sample is shorter than the screen, so a mirror image of its top edge continues it. */
.camera-scene::before,
.camera-scene::after {
  content: '';
  flex: 1;
  margin: -1px 0;
  background: var(--photo) top / 100% 1400%;
  transform: scaleY(-1);
}
.camera-scene::after {
  flex: 0 1 161px;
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
