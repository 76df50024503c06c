/* The stacking context keeps Leaflet's panes under the app's buttons. */
.bundled-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--land);
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.bundled-map .leaflet-names-pane {
  z-index: 550;
  pointer-events: none;
}

.map-marker svg {
  display: block;
  pointer-events: none;
}

.map-marker span {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  font: 13px var(--bold);
  color: white;
  pointer-events: none;
}

.map-label,
.map-label span {
  position: absolute;
}

.map-label span {
  white-space: pre;
  text-shadow:
    1px 0 1px white,
    -1px 0 1px white,
    0 1px 1px white,
    0 -1px 1px white;
}

.map-dot::before {
  content: '';
  position: absolute;
  inset: -3px;
  border: 1.5px solid;
  border-radius: 50%;
  background: white;
}
