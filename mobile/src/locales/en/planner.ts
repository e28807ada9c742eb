export const planner = {
  recordTypes: { mapPlan: 'Plan' },
  errors: {
    area_crosses_itself: 'The outline crosses itself. Move or delete a corner to untangle it.',
    area_empty: 'The corners enclose no ground. Move them apart.',
    area_name_taken: 'This plan already has an area named “{{name}}”.',
    area_too_few_corners: 'An area needs at least three corners.',
    area_too_wide: 'An area can be at most 200 km across. Zoom in and draw it again.',
    area_unnamed: 'Give the area a name.',
    direction_out_of_range: 'Direction must be between 0 and 359°.',
    line_too_short: 'A line needs at least two points.',
    plan_full:
      'A plan holds up to {{areas}} areas, {{circles}} circles, {{lines}} lines and {{points, number}} points, with {{corners, number}} corners in all.',
    radius_out_of_range: 'The radius must be between 1 m and 100 km.',
    spacing_out_of_range: 'Spacing must be between 5 and 500 m.',
    sweep_width_out_of_range: 'The sweep width must be between 1 and 500 m.',
    too_many_corners: 'An area or line can have at most 500 corners.',
    too_many_lines:
      'This makes {{lineCount, number}} lines, and the limit is {{limit, number}}. Widen the spacing or make the area smaller.',
  },
};
