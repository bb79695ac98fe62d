import { classifySport } from './classify-sport';

function listCases(namesByResult: Record<string, string>): [string, string][] {
  return Object.entries(namesByResult).flatMap(([result, names]) =>
    names.split(', ').map((name): [string, string] => [name, result]),
  );
}

test.each(
  listCases({
    swim: 'Pool Swim, open_water_swimming, Schwimmbadschwimmen, Natación en piscina, Pływanie',
    bike: 'VirtualRide, Mountain Bike Ride, Vélo virtuel, Radfahrt, Inomhuscykling, バイク',
    run: 'TRAILRUN, Recovery run, Run/walk, Course à pied, Laufbandtraining, Löpning, ラン, Бег',
    strength: 'WeightTraining, Musculation, Entrenamiento con pesas, Styrketräning',
  }),
)('classifies %s as %s', (sourceSport, sport) => {
  expect(classifySport(sourceSport)).toEqual({ sport, sportCategory: 'main', sourceSport });
});

test.each(
  listCases({
    crossTraining: 'Indoor Rowing, Skilanglauf, NordicSki, Swimrun, Brick, Elliptical, other',
    light: 'Walk, Treadmill Walking, Wanderung, Randonnée, Yoga, EBikeRide, motorcycling, recovery',
    unknown: 'Korfbal, Crunches, 42',
  }),
)('classifies %s as another sport in category %s', (sourceSport, sportCategory) => {
  expect(classifySport(sourceSport)).toEqual({ sport: 'other', sportCategory, sourceSport });
});

test('classifies an empty name as missing', () => {
  expect(classifySport('')).toEqual({
    sport: 'other',
    sportCategory: 'missing',
    sourceSport: null,
  });
});
