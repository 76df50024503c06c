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
}

.map-marker svg {
  display: block;
  pointer-events: none;
}

.map-label span {
  position: absolute;
  font: 12px/15px var(--regular);
  color: var(--muted);
  white-space: pre;
  text-shadow:
    1px 0 1px white,
    -1px 0 1px white,
    0 1px 1px white,
    0 -1px 1px white;
}

.map-peak span {
  font-family: var(--bold);
  color: var(--ink);
}

.map-country span {
  font-style: italic;
}

.map-town::before {
  content: '';
  position: absolute;
  inset: -3px;
  border: 1.5px solid var(--muted);
  border-radius: 50%;
  background: white;
}
