/*
 * The Leaflet layout rules that BrowserMap needs. `leaflet/dist/leaflet.css` refers to images by relative URL, which
 * Metro does not support.
 */

.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  cursor: grab;
}

.leaflet-dragging .leaflet-container {
  cursor: grabbing;
}

.leaflet-pane,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 1;
  pointer-events: none;
}

.leaflet-bottom {
  position: absolute;
  bottom: 5px;
  z-index: 2;
  pointer-events: none;
}

.leaflet-left {
  left: 8px;
}

.leaflet-right {
  right: 8px;
}

.leaflet-control-scale-line {
  box-sizing: border-box;
  padding: 0 5px 1px;
  border: 1px solid;
  border-top: none;
  white-space: nowrap;
}
