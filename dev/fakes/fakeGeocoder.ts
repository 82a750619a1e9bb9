import type { Point } from 'domain/geometry/coordinate';
import { createSearchMatcher } from 'domain/text/searchText';
import type { Geocoder } from 'services/interfaces/geocoder';

const TOWNS: Required<Point>[] = [
  { lat: 54.15, lng: -4.4775, label: 'Douglas, Middle, Isle of Man' },
  { lat: 54.3225, lng: -4.3847, label: 'Ramsey, Garff, Isle of Man' },
  { lat: 54.2226, lng: -4.6917, label: 'Peel, Glenfaba, Isle of Man' },
  { lat: 54.0741, lng: -4.6539, label: 'Castletown, Rushen, Isle of Man' },
  { lat: 54.0849, lng: -4.7508, label: 'Port Erin, Rushen, Isle of Man' },
  { lat: 54.2316, lng: -4.4013, label: 'Laxey, Garff, Isle of Man' },
  { lat: 54.2847, lng: -4.5868, label: 'Kirk Michael, Michael, Isle of Man' },
  {
    lat: 55.5566,
    lng: -3.8467,
    label: 'Douglas, South Lanarkshire, Scotland, United Kingdom',
  },
  {
    lat: 54.6003,
    lng: -3.1371,
    label: 'Keswick, Cumberland, England, United Kingdom',
  },
  {
    lat: 53.0928,
    lng: -3.8011,
    label: 'Betws-y-Coed, Conwy, Wales, United Kingdom',
  },
  { lat: 46.4676, lng: 10.3703, label: 'Bormio, Sondrio, Lombardy, Italy' },
  { lat: 46.6356, lng: 8.5939, label: 'Andermatt, Uri, Switzerland' },
  {
    lat: 44.8992,
    lng: 6.6353,
    label:
      "Briançon, Hautes-Alpes, Provence-Alpes-Côte d'Azur, Metropolitan France, 05100, France",
  },
  { lat: 49.9446, lng: 11.5744, label: 'Bayreuth, Bavaria, Germany' },
  { lat: 42.5069, lng: 1.5212, label: 'Andorra la Vella, AD500, Andorra' },
  {
    lat: 46.2354,
    lng: -63.1265,
    label: 'Charlottetown, Queens County, Prince Edward Island, Canada',
  },
];

/** Searches a small table of towns. Like Nominatim, it gives long display names, and namesakes. */
export function createFakeGeocoder(): Geocoder {
  return {
    async search(text) {
      const query = text.replaceAll(',', ' ').trim();
      if (query === '') return [];
      const matchesQuery = createSearchMatcher(query);
      return TOWNS.filter(({ label }) => matchesQuery(label));
    },
  };
}
