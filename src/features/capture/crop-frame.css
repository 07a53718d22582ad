/* Handles as large as a thumb, each drawn as a dot, on a frame that stands still. */
.ReactCrop.crop-frame {
  --rc-drag-handle-size: 28px;
  --rc-drag-handle-mobile-size: 44px;
}

.ReactCrop.crop-frame .ReactCrop__drag-handle {
  border: 0;
  background: radial-gradient(circle, var(--accent) 8px, white 9px 11px, transparent 12px);
}

.ReactCrop.crop-frame div.ReactCrop__crop-selection {
  animation: none;
  background: none;
  box-shadow: 0 0 0 2px var(--accent);
}
