/** Returns the point, relative to the rating `slider`, in the middle of the half star for `stars`. */
export async function getStarPosition(slider, stars) {
  await slider.waitFor();
  const { width, height } = await slider.boundingBox();
  return { x: (width * (stars - 0.25)) / 5, y: height / 2 };
}

export async function tapRating(slider, stars) {
  await slider.click({ position: await getStarPosition(slider, stars) });
}
