/* The few rules of MapLibre's own sheet that a map without its controls needs. */
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}

.maplibregl-marker {
  will-change: transform;
}

.maplibregl-canvas-container.maplibregl-interactive,
.maplibregl-interactive .maplibregl-canvas {
  cursor: grab;
  user-select: none;
  touch-action: none;
}
