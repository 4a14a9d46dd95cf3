/* The colours and fonts are the theme's, set as variables by web-map.tsx. */
.shop-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--land);
  font-family: var(--medium);
}

.shop-map .leaflet-control-attribution,
.shop-map .leaflet-control-scale-line {
  padding: 1px 6px;
  background: var(--land);
  color: var(--streetName);
  font-size: 10px;
  text-shadow: none;
}

.shop-map .leaflet-control-attribution {
  border-top-left-radius: 6px;
}

.shop-map .leaflet-control-scale-line {
  border: 1px solid var(--streetName);
  border-top: none;
  background: none;
}

.map-label > span {
  position: absolute;
  translate: -50% -50%;
  color: var(--streetName);
  line-height: 1.2;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
}

.map-label.town > span {
  color: var(--townName);
}

.map-label.city > span {
  font-family: var(--bold);
}

.map-label.signpost > span {
  padding: 3px 8px;
  border-radius: 10px;
  background: var(--card);
  box-shadow: var(--shadow);
  text-shadow: none;
}

.map-cluster {
  display: flex !important;
  align-items: center;
  justify-content: center;
}

.map-cluster > span {
  flex: none;
  box-sizing: border-box;
  min-width: 30px;
  height: 30px;
  padding: 0 7px;
  border: 2px solid var(--accent);
  border-radius: 15px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--accent);
  font: 12px/26px var(--bold);
  text-align: center;
  white-space: nowrap;
}

.map-cluster > span:empty::before {
  content: '\25CF';
}

.map-cluster.several > span,
.map-cluster.chosen > span {
  border-color: var(--card);
  background: var(--accent);
  color: var(--onAccent);
}

.map-cluster.chosen > span {
  scale: 1.15;
  background: var(--strong);
}

.map-cluster:active > span {
  scale: 0.92;
}

/* A square turned on its one sharp corner, which is the point that it marks. */
.map-pin > span {
  position: absolute;
  bottom: 7px;
  left: 5px;
  box-sizing: border-box;
  width: 34px;
  height: 34px;
  rotate: -45deg;
  border: 2px solid var(--card);
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(var(--card) 5px, var(--accent) 6px);
  box-shadow: var(--shadow);
}
