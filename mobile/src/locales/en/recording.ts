export const recording = {
  errors: {
    damaged_points: 'The points of this track cannot be read.',
    other_writer: 'Another device has already sent different points for this track.',
    points_pending:
      'The points are still on the device that recorded them. They appear once it has a connection.',
  },
};
