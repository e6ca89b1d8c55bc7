/** The notices in force on a day that name any of some routes. */
export const noticesAbout = (notices, routeIds, day) =>
  notices.filter(
    (notice) =>
      notice.firstDay <= day &&
      day <= (notice.lastDay ?? Infinity) &&
      notice.routeIds.some((routeId) => routeIds.includes(routeId))
  );
