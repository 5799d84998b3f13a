/** Every name a column may have, without case, spaces, punctuation or unit. Of two in one file, the earlier here wins. */
const NAMES = {
  date: 'date datetime dateandtime dateiso fuelupdate fillupdate filldate fueldate refueldate refuellingdate refuelingdate purchasedate timestamp day data 日期 加油日期 加油时间 日期时间 記錄日期 记录日期',
  time: 'time timeofday 时间 時間',
  odometerKm: 'odometer odo odometerreading odoreading meterreading 总里程 總里程 里程表 里程表读数 当前里程 仪表里程 累计里程 totalmileage mileage milage reading 里程 里程数 公里数 行驶里程',
  litres: 'volume fuelvolume quantity fuelquantity qty fuelamount fuelconsumed fueladded fuelfilled 加油量 油量 升数 加油升数 加仑数 数量 fuel filled',
  unitPrice: 'unitprice volumeprice priceperunit priceunit unitcost costperunit fuelprice gasprice pumpprice ppl ppg rate 单价 單價 油价 油價',
  totalCost: '实付金额 实付 实际金额 amountpaid totalpaid paid totalcost total totalprice totalamount totalspent fuelcost cost spent sum 总价 总金额 总额 总费用 加油金额 应付金额 金额 金額 油费 费用 花费 amount',
  price: 'price 价格 價格',
  isFull: 'isfull full fulltank tankfull isfulltank isfilltofull filltofull filledtofull filledup filledtankcompletely fullfillup fullfill filltype fullpartial fullorpartial 加满 加滿 是否加满 是否加滿 油箱加满 满箱 满油 跳枪 是否跳枪',
  partial: 'partial ispartial partialfuelup partialfillup partialfill partialtank partialrefuel notfull 未加满 部分加油',
  fillCode: 'fillcode',
  missedPrevious: 'missedprevious missed ismissed missedfuelup missedfillup missedfill missedlast missedpreviousfill missedpreviousfillup missedthepreviousfillup missedlastfill missedlastfillup previousmissed previousmissedfillups skipped 漏记 漏記 是否漏记 上次漏记 是否漏記 上一次加油漏记了',
  note: 'note notes comment comments remark remarks memo description 备注 備註 说明',
  car: 'carname vehiclename car vehicle carid vehicleid 车辆 車輛 车辆名称 车名 plate 车牌 车牌号',
  derived: 'derived',
  priceBeforeDiscount: 'pricebeforediscount',
  totalBeforeDiscount: 'totalbeforediscount',
};

export type Role = keyof typeof NAMES;

/** Tried in this order, so that the last letter of "optional" is not taken for litres. */
const UNIT_NAMES = {
  filler: 'per|in|optional|yn|yesno|每',
  km: 'kilomet(?:er|re)s?|kms?|公里|千米',
  mi: 'miles?|mi|英里',
  ukGal: '(?:uk|imp|imperial)gal(?:lon)?s?|gal(?:lon)?s?(?:uk|imp|imperial)|英制加仑',
  gal: '(?:us)?gal(?:lon)?s?(?:us)?|加仑',
  L: 'lit(?:er|re)s?|ltrs?|l|公升|升',
  cents: 'cents?|pence|ct|(?<!in)c|p',
  currency: 'usd|eur|euros?|gbp|cny|rmb|yuan|cad|aud|chf|jpy|inr|dollars?|人民币|元',
};

type Unit = keyof typeof UNIT_NAMES;
export type DistanceUnit = 'km' | 'mi';
export type VolumeUnit = 'L' | 'gal' | 'ukGal';

/** What a header, or the text around a number, says about units. */
export type NamedUnits = { distance?: DistanceUnit; volume?: VolumeUnit; cents: boolean; currency: boolean };

export type Heading = NamedUnits & { role: Role; rank: number; index: number };

const KNOWN = new Map(Object.entries(NAMES).flatMap(([role, names]) => names.split(' ').map((name, rank) => [name, { role: role as Role, rank }] as const)));
const UNIT_ENDINGS = Object.entries(UNIT_NAMES).map(([unit, names]) => [unit as Unit, new RegExp(`(?:${names})$`)] as const);
const CURRENCY_SIGN = /[$¢£¥€₹₩₽₺฿]/;
const LONGEST_HEADING = 80;

function squeeze(text: string): string {
  return text.replace(/[^a-z0-9\u4E00-\u9FFF]/g, '');
}

/** Takes units off the end of `text` until `isName` accepts what is left. */
function peel(text: string, isName: (rest: string) => boolean): { rest: string; units: Unit[] } {
  const units: Unit[] = [];
  let rest = squeeze(text);
  while (!isName(rest)) {
    const left = rest;
    const ending = UNIT_ENDINGS.find(([, pattern]) => pattern.test(left));
    if (!ending)
      break;
    units.push(ending[0]);
    rest = rest.replace(ending[1], '');
  }
  return { rest, units };
}

function describe(units: readonly Unit[], text: string): NamedUnits {
  const volume = units.find(unit => unit === 'L' || unit === 'gal' || unit === 'ukGal');
  return {
    distance: units.find(unit => unit === 'km' || unit === 'mi'),
    volume: volume === 'gal' && /\b(?:uk|imp|imperial)\b/.test(text) ? 'ukGal' : volume,
    cents: units.includes('cents') || text.includes('¢'),
    currency: units.includes('currency') || CURRENCY_SIGN.test(text),
  };
}

/** The units written beside a number, as in `40 L` or `$3.459/gal`; null if there is other text. */
export function unitsBeside(text: string): NamedUnits | null {
  const lower = text.toLowerCase().replace(/^(?:us|hk|nt|cn|[acr])(?=[$¥])/, '');
  const { rest, units } = peel(lower, left => left === '');
  return rest === '' && !/[^a-z\u4E00-\u9FFF\s/.$¢£¥€₹₩₽₺฿]/.test(lower) ? describe(units, lower) : null;
}

/** A unit can change what a name means: "Amount (L)" is a volume, "Cost per litre" a price, "Cost per km" nothing to import. */
function roleOf(name: string, { distance, volume, currency, cents }: NamedUnits): { role: Role; rank: number } | undefined {
  const known = KNOWN.get(name);
  if (distance)
    return known?.role === 'odometerKm' ? known : (!volume && !currency && ['', 'total'].includes(name) ? { role: 'odometerKm', rank: name === '' ? KNOWN.size : KNOWN.get('totalmileage')!.rank } : undefined);
  if (volume && !currency && !cents && ['', 'amount', 'total'].includes(name))
    return { role: 'litres', rank: -1 };
  if (volume && (name === '' || known?.role === 'price' || known?.role === 'totalCost'))
    return { role: 'unitPrice', rank: 1 };
  return currency && !volume && known?.role === 'litres' ? { role: 'totalCost', rank: KNOWN.size } : known;
}

/** The units in a header's brackets. A word that merely ends like one, as "total" or "pump" does, names none. */
function unitsInAside(aside: string): Unit[] {
  const whole = peel(aside, rest => rest === '');
  const words = whole.rest === '' ? [whole] : aside.split(/[^a-z\u4E00-\u9FFF]+/).map(word => peel(word, rest => rest === ''));
  return words.flatMap(({ rest, units }) => (/[a-z]$/.test(rest) ? [] : units));
}

function readHeading(cell: string, index: number): Heading[] {
  const text = cell.length > LONGEST_HEADING ? '' : cell.normalize('NFKC').toLowerCase().replace(/^(每升|每加仑)(.+)/, '$2$1').replace(/^(升|加仑)数$/, '$1');
  const bracket = text.search(/[([]/);
  const name = peel(bracket < 0 ? text : text.slice(0, bracket), rest => rest === '' || KNOWN.has(rest));
  const aside = bracket < 0 ? '' : text.slice(bracket);
  // "Fuel (L/100km)" is a rate, whatever comes before it, and 万公里 are ten thousand km.
  if (/100|万/.test(aside))
    return [];
  const units = describe([...unitsInAside(aside), ...name.units], text);
  const role = roleOf(name.rest, units);
  return role ? [{ ...units, ...role, index }] : [];
}

/** Whether a total's name says that it is what was paid, after any discount. */
export function isAmountPaid({ rank }: Heading): boolean {
  return rank <= KNOWN.get('paid')!.rank;
}

/** The recognised columns of a header row, the best name for each role first. */
export function readHeadings(cells: readonly string[]): Heading[] {
  // Spritmonitor's "Type" says how full the tank was. In other files that name may mean anything.
  const names = cells.includes('BC-Consumption') ? cells.map(cell => (cell === 'Type' ? 'fill code' : cell)) : cells;
  return names.flatMap(readHeading).sort((a, b) => a.rank - b.rank);
}
