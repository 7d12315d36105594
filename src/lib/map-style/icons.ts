/** The pixel density of the files, which `npm run build:map-icons` renders. */
export const MAP_ICON_SCALE = 3;

/** The asset of each `icon-image` name. A name must differ from those in the sprites of Mapbox styles, such as "marker". */
export const MAP_ICONS: Record<string, number> = {
  heading: require('../../../assets/map/heading.png'),
  'kilometre-sign': require('../../../assets/map/kilometre-sign.png'),
  'shape-marker': require('../../../assets/map/shape-marker.png'),
  'motorway-sign': require('../../../assets/map/motorway-sign.png'),
  'one-way': require('../../../assets/map/one-way.png'),
  'poi-fuel': require('../../../assets/map/poi-fuel.png'),
  'poi-hospital': require('../../../assets/map/poi-hospital.png'),
  'poi-parking': require('../../../assets/map/poi-parking.png'),
  'poi-police': require('../../../assets/map/poi-police.png'),
  'poi-station': require('../../../assets/map/poi-station.png'),
  'poi-stop': require('../../../assets/map/poi-stop.png'),
  'shape-staging': require('../../../assets/map/shape-staging.png'),
};
