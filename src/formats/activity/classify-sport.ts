import type { Sport } from '../../domain/model/sport';
import { normalizeText } from './normalize-text';
import type { ParsedActivity } from './parsed-activity';

export type SportClassification = Pick<ParsedActivity, 'sport' | 'sportCategory' | 'sourceSport'>;

/**
 * Patterns over `normalizeText` output. The first match wins, so names that merely contain a main
 * sport (e-bike, Skilanglauf) come before it, and equipment (treadmill) comes after walking.
 */
const SPORT_RULES: [Sport | 'crossTraining' | 'light', RegExp[]][] = [
  [
    'light',
    [
      /\be ?(mountain ?)?bik|electri[qc]|elektri|elettric|eletric/,
      /moto|horse|driving|flying|boating|fishing|hunting|gaming/,
    ],
  ],
  [
    'crossTraining',
    [
      /swim ?run|brick|multi ?sport|multideporte|(tri|du)at(h)?lon/,
      /\bski|ski\b|skiing|esqui|\bsci\b|langlauf|skid|eislauf|skat|snowboard|wheelchair/,
    ],
  ],
  [
    'swim',
    [
      /swim|schwimm|zwem|natation|natacion|natacao|nuoto|\bnad(o|ar)\b|simning|\bsim\b/,
      /sv[øo]m|ływanie|плаван|заплыв|スイム|水泳|游泳|수영/,
    ],
  ],
  [
    'bike',
    [
      /bik(e|ing)|cycl|\bride|ride$|\bspin|\bmtb\b|\bbmx\b|radfahr|rennrad|\brad\b|fiets|wielren/,
      /velo|\bvtt\b|cicl|\bbici|pedal|cykl|cykel|sykl|sykkel|kolarstwo|rower(ow|ze)/,
      /вело|заезд|バイク|サイクリング|ライド|骑行|騎乘|自行[车車]|사이클|라이딩/,
    ],
  ],
  [
    'run',
    [
      /\brun|run$|running|\bjog|lauf(en)?\b|hardlo|\bcourse\b|footing|carrera|correr|corrida/,
      /\bcorsa\b|lopning|løp|løb|bieg|juoksu|бег|^(トレイル|トラック)?ラン|跑|달리기|러닝/,
    ],
  ],
  [
    'strength',
    [
      /strength|weight|\bgym\b|\blift|kraft|kracht|gewicht|muscu|poids|fuerza|pesas|forza|\bpesi\b/,
      /forca|\bpesos?\b|styrke|siłow|силов|筋力|筋トレ|ウェイト|力量|肌力|근력/,
    ],
  ],
  [
    'light',
    [
      /walk|hik(e|ing)|gehen|spazier|wander|wandel|marche|randonn|camin|sender|cammin|escursion/,
      /trilha|^gang$|promenad|vandr|spacer|chodz|ходьба|ウォー[キク]|ハイキング|步行|徒步|걷기/,
      /[iyj]oga|pilates|stretch|flexibility|mobility|breath|meditat|golf|^recovery$|ヨガ|瑜伽/,
    ],
  ],
  ['run', [/treadmill|^trail$|laufband|loopband|tapis|lopband/]],
  [
    'crossTraining',
    [
      /\brow|row$|rudern|roeien|aviron|\bremo\b|rodd|kayak|canoe|paddl|surf|sailing|snowshoe/,
      /ellipti|stair|climb|boulder|mountaineer|cardio|hiit|high intensity|cross ?(fit|train)/,
      /tennis|padel|squash|badminton|racket|ball\b|soccer|hockey|rugby|boxing|martial|danc/,
      /^(workout|training|entrenamiento|entrainement|allenamento|treino|fitness equipment)$/,
      /^(other|sonstiges?|autres?|otros?|altro|outros?|overige?)$/,
    ],
  ],
];

export function classifySport(sourceSport: string | null): SportClassification {
  if (!sourceSport) return { sport: 'other', sportCategory: 'missing', sourceSport: null };
  const name = normalizeText(sourceSport);
  const rule = SPORT_RULES.find(([, patterns]) => patterns.some((pattern) => pattern.test(name)));
  const match = rule?.[0] ?? 'unknown';
  return match === 'crossTraining' || match === 'light' || match === 'unknown'
    ? { sport: 'other', sportCategory: match, sourceSport }
    : { sport: match, sportCategory: 'main', sourceSport };
}
