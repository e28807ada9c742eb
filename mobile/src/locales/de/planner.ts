import type * as English from '../en/planner';

export const planner: typeof English.planner = {
  recordTypes: { mapPlan: 'Plan' },
  errors: {
    area_crosses_itself: 'Der Umriss kreuzt sich selbst. Verschiebe oder lösche eine Ecke.',
    area_empty: 'Die Ecken umschließen keine Fläche. Zieh sie auseinander.',
    area_name_taken: 'In diesem Plan gibt es schon ein Gebiet namens „{{name}}“.',
    area_too_few_corners: 'Ein Gebiet braucht mindestens drei Ecken.',
    area_too_wide: 'Ein Gebiet darf höchstens 200 km breit sein. Zoome hinein und zeichne es neu.',
    area_unnamed: 'Gib dem Gebiet einen Namen.',
    direction_out_of_range: 'Die Richtung muss zwischen 0 und 359° liegen.',
    line_too_short: 'Eine Linie braucht mindestens zwei Punkte.',
    plan_full:
      'Ein Plan fasst bis zu {{areas}} Gebiete, {{circles}} Kreise, {{lines}} Linien und {{points, number}} Punkte mit insgesamt {{corners, number}} Ecken.',
    radius_out_of_range: 'Der Radius muss zwischen 1 m und 100 km liegen.',
    spacing_out_of_range: 'Der Abstand muss zwischen 5 und 500 m liegen.',
    sweep_width_out_of_range: 'Die Suchbreite muss zwischen 1 und 500 m liegen.',
    too_many_corners: 'Ein Gebiet oder eine Linie darf höchstens 500 Ecken haben.',
    too_many_lines:
      'Das ergibt {{lineCount, number}} Linien, erlaubt sind {{limit, number}}. Vergrößere den Abstand oder verkleinere das Gebiet.',
  },
};
