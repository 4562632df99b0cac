.camera-view {
  position: absolute;
  width: 100%;
  height: 100%;
  inset: 0;
  object-fit: cover;
}

.camera-scene {
  background: radial-gradient(ellipse 85% 60% at 50% 45%, #463d33, #26221b 60%, #12110c);
  transition: filter 180ms;

  &[data-torch='true'] {
    filter: brightness(1.6);
  }
}

.barcode-label {
  position: absolute;
  top: 38%;
  left: 50%;
  width: 150px;
  height: 60px;
  padding: 10px 12px 18px;
  border-radius: 3px;
  background: #e8e2d2;
  transform: translate(-50%, -50%) rotate(-2deg);
}
