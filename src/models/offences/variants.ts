/** A range of a measured value: above `over` and up to and including `upTo`. */
export interface MeasureRange {
  over?: number;
  upTo?: number;
}

interface OptionDefinition {
  label: string;
  /** Words with which a query asks for the option. */
  keywords?: string;
  /** Values with which a query asks for the option. Where ranges overlap, the later option is the more specific one. */
  range?: MeasureRange;
  /** How far the option is from the basic case. It lowers the rank unless the query asks for the option. */
  rarity: number;
}

const RURAL_KEYWORDS = 'außerorts Landstraße Autobahn Kraftfahrstraße';

/** The dimensions in which the offences of a group differ, in the order in which titles name them. */
const VARIANT_DEFINITIONS = {
  document: {
    notCarried: { label: 'nicht mitgeführt', keywords: 'mitgeführt vergessen', rarity: 0 },
    notHandedOver: { label: 'auf Verlangen nicht ausgehändigt', keywords: 'ausgehändigt verweigert', rarity: 1 },
  },
  area: {
    urban: { label: 'innerorts', keywords: 'innerorts', rarity: 0 },
    rural: { label: 'außerorts', keywords: RURAL_KEYWORDS, rarity: 0.5 },
  },
  /** The speed driven, in km/h. */
  speed: {
    upTo80: { label: 'bis Tempo 80', keywords: 'innerorts', range: { upTo: 80 }, rarity: 0 },
    over80: { label: 'über Tempo 80', range: { over: 80 }, rarity: 0.5 },
    '81To100': { label: 'Tempo 81–100', range: { over: 80, upTo: 100 }, rarity: 0.5 },
    '101To130': { label: 'Tempo 101–130', keywords: 'Autobahn', range: { over: 100, upTo: 130 }, rarity: 0.6 },
    over130: { label: 'über Tempo 130', keywords: 'Autobahn', range: { over: 130 }, rarity: 0.7 },
  },
  /** The distance to the vehicle ahead, in tenths of half the speedometer reading. The limits are exclusive. */
  gap: {
    under5: { label: 'unter 5/10 des halben Tachowerts', range: { upTo: 4.999 }, rarity: 0.1 },
    under4: { label: 'unter 4/10 des halben Tachowerts', range: { upTo: 3.999 }, rarity: 0.3 },
    under3: { label: 'unter 3/10 des halben Tachowerts', range: { upTo: 2.999 }, rarity: 0.5 },
    under2: { label: 'unter 2/10 des halben Tachowerts', range: { upTo: 1.999 }, rarity: 0.7 },
    under1: { label: 'unter 1/10 des halben Tachowerts', range: { upTo: 0.999 }, rarity: 0.9 },
  },
  /** The speed above the limit, in km/h. */
  excess: {
    upTo20: { label: 'um bis zu 20 km/h', range: { upTo: 20 }, rarity: 0 },
    upTo15: { label: 'um bis zu 15 km/h', range: { upTo: 15 }, rarity: 0 },
    upTo10: { label: 'um bis zu 10 km/h', range: { upTo: 10 }, rarity: 0 },
    '11To15': { label: 'um 11–15 km/h', range: { over: 10, upTo: 15 }, rarity: 0.1 },
    '16To20': { label: 'um 16–20 km/h', range: { over: 15, upTo: 20 }, rarity: 0.15 },
    '21To25': { label: 'um 21–25 km/h', range: { over: 20, upTo: 25 }, rarity: 0.2 },
    '26To30': { label: 'um 26–30 km/h', range: { over: 25, upTo: 30 }, rarity: 0.25 },
    '31To40': { label: 'um 31–40 km/h', range: { over: 30, upTo: 40 }, rarity: 0.3 },
    '41To50': { label: 'um 41–50 km/h', range: { over: 40, upTo: 50 }, rarity: 0.33 },
    '51To60': { label: 'um 51–60 km/h', range: { over: 50, upTo: 60 }, rarity: 0.36 },
    over60: { label: 'um mehr als 60 km/h', range: { over: 60 }, rarity: 0.4 },
    '61To70': { label: 'um 61–70 km/h', range: { over: 60, upTo: 70 }, rarity: 0.4 },
    over70: { label: 'um mehr als 70 km/h', range: { over: 70 }, rarity: 0.45 },
  },
  /** How long the light had been red, in seconds. */
  redPhase: {
    upTo1: { label: 'bis 1 Sekunde', range: { upTo: 1 }, rarity: 0 },
    over1: { label: 'länger als 1 Sekunde', keywords: 'qualifiziert', range: { over: 1 }, rarity: 0.5 },
  },
  /** The time since an inspection was due, in months. */
  overdue: {
    upTo2: { label: 'bis 2 Monate', range: { upTo: 2 }, rarity: 0 },
    '2To4': { label: 'über 2 bis 4 Monate', range: { over: 2, upTo: 4 }, rarity: 0.1 },
    '4To8': { label: 'über 4 bis 8 Monate', range: { over: 4, upTo: 8 }, rarity: 0.2 },
    over8: { label: 'über 8 Monate', range: { over: 8 }, rarity: 0.3 },
  },
  /** The load above the permitted one, in percent. */
  overload: {
    '2To5': { label: 'um 2–5 %', range: { upTo: 5 }, rarity: 0 },
    over5: { label: 'um mehr als 5 %', range: { over: 5 }, rarity: 0.1 },
    over10: { label: 'um mehr als 10 %', range: { over: 10 }, rarity: 0.2 },
    over15: { label: 'um mehr als 15 %', range: { over: 15 }, rarity: 0.3 },
    over20: { label: 'um mehr als 20 %', range: { over: 20 }, rarity: 0.4 },
    over25: { label: 'um mehr als 25 %', range: { over: 25 }, rarity: 0.5 },
    over30: { label: 'um mehr als 30 %', range: { over: 30 }, rarity: 0.6 },
  },
  /** The permitted total mass, in tonnes. */
  weightClass: {
    upTo7500: { label: 'bis 7,5 t', keywords: 'Transporter Wohnmobil', range: { upTo: 7.5 }, rarity: 0 },
    over7500: { label: 'über 7,5 t', keywords: 'Lkw Sattelzug', range: { over: 7.5 }, rarity: 1 },
    trailerUpTo2000: { label: 'Anhänger bis 2 t', range: { upTo: 2 }, rarity: 0 },
    trailerOver2000: { label: 'Anhänger über 2 t', keywords: 'Lkw Sattelzug', range: { over: 2 }, rarity: 1 },
  },
  vehicle: {
    car: { label: 'Pkw/Krad', keywords: 'Motorrad Transporter', rarity: 0 },
    motorVehicle: { label: 'Kfz', keywords: 'Motorrad Mofa Transporter', rarity: 0 },
    heavy: { label: 'Lkw/Bus/Gespann', keywords: 'Lkw Sattelzug Bus Gespann Anhänger Wohnwagen', rarity: 6 },
    truckOrBus: { label: 'Lkw/Bus', keywords: 'Lkw Sattelzug Bus', rarity: 6 },
    truck: { label: 'Kfz über 3,5 t außer Pkw und Bus', keywords: 'Lkw Sattelzug', rarity: 6 },
    lightCombinationOrBus: { label: 'Gespann bis 3,5 t/Bus', keywords: 'Gespann Anhänger Wohnwagen Bus', rarity: 6 },
    bus: { label: 'Bus', keywords: 'Bus', rarity: 6 },
    bicycle: { label: 'Fahrrad', keywords: 'Fahrrad', rarity: 6 },
    bicycleOrScooter: { label: 'Fahrrad/E-Scooter', keywords: 'Fahrrad E-Scooter', rarity: 6 },
    moped: { label: 'Mofa', keywords: 'Mofa', rarity: 6 },
    pedestrian: { label: 'zu Fuß', keywords: 'Fußgänger', rarity: 6 },
    nonMotorised: { label: 'nichtmotorisiert', keywords: 'Fahrrad Fußgänger', rarity: 6 },
    hazmatOrCoach: { label: 'Gefahrgut/Bus mit Fahrgästen', keywords: 'Gefahrgut Fahrgäste', rarity: 10 },
    hazmat: { label: 'Gefahrgut', keywords: 'Gefahrgut', rarity: 10 },
    hazmatTractor: { label: 'Zugmaschine mit Gefahrgut', keywords: 'Gefahrgut Sattelzug Traktor', rarity: 11 },
    coach: { label: 'Bus mit Fahrgästen', keywords: 'Bus Fahrgäste', rarity: 10 },
  },
  /** In minutes. */
  duration: {
    over15: { label: 'länger als 15 Minuten', range: { over: 15 }, rarity: 1.2 },
    over30: { label: 'länger als 30 Minuten', range: { over: 30 }, rarity: 1.2 },
    over60: { label: 'länger als 1 Stunde', range: { over: 60 }, rarity: 1.3 },
    over120: { label: 'länger als 2 Stunden', range: { over: 120 }, rarity: 1.4 },
    over180: { label: 'länger als 3 Stunden', range: { over: 180 }, rarity: 1.5 },
  },
  /** Relevant decisions already entered in the Fahreignungsregister. */
  priorEntries: {
    one: { label: 'mit einer Voreintragung', keywords: 'Wiederholungstäter', rarity: 2 },
    several: { label: 'mit mehreren Voreintragungen', keywords: 'Wiederholungstäter Mehrfachtäter', rarity: 3 },
  },
  role: {
    owner: { label: 'als Halter', keywords: 'Halter', rarity: 6 },
    ownerPermitting: { label: 'Fahrt angeordnet oder zugelassen', keywords: 'Halter angeordnet', rarity: 6 },
    ownerDriving: { label: 'Halter fährt selbst', keywords: 'Halter selbst', rarity: 7 },
  },
  consequence: {
    obstruction: { label: 'mit Behinderung', keywords: 'Behinderung', rarity: 1 },
    rescueObstruction: { label: 'Rettungsfahrzeug behindert', keywords: 'Behinderung Einsatzfahrzeug', rarity: 1.5 },
    danger: { label: 'mit Gefährdung', keywords: 'Gefährdung', rarity: 1.6 },
    accident: { label: 'mit Unfall', keywords: 'Unfall', rarity: 1.8 },
  },
} satisfies Record<string, Record<string, OptionDefinition>>;

type SharedDimension = keyof typeof VARIANT_DEFINITIONS;

export type VariantDimension = 'situation' | SharedDimension;

/** A `situation` is a label of its own, for a distinction that only one group makes. */
export type OffenceVariant = { situation?: string } & {
  [Dimension in SharedDimension]?: keyof (typeof VARIANT_DEFINITIONS)[Dimension];
};

export interface VariantOption extends OptionDefinition {
  dimension: VariantDimension;
  /** The position among the options of the dimension. */
  index: number;
}

export const VARIANT_DIMENSIONS = ['situation', ...Object.keys(VARIANT_DEFINITIONS)] as VariantDimension[];

const SITUATION_RARITY = 0.9;

export function createVariantOption(dimension: VariantDimension, optionId: string): VariantOption {
  if (dimension === 'situation') {
    return { dimension, index: 0, label: optionId, keywords: optionId, rarity: SITUATION_RARITY };
  }
  const definitions: Record<string, OptionDefinition> = VARIANT_DEFINITIONS[dimension];
  return { dimension, index: Object.keys(definitions).indexOf(optionId), ...definitions[optionId] };
}

export function isInRange(value: number, { over = -Infinity, upTo = Infinity }: MeasureRange): boolean {
  return value > over && value <= upTo;
}
