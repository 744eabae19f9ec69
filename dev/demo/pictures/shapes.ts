export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, across: number, down: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return oval(x, y, radius, radius, fill);
}

export function ring(x: number, y: number, radius: number, colour: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

/** A filled path with softened corners. */
export function shape(path: string, fill: string, softness = 6): string {
  return `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="${softness}" stroke-linejoin="round"/>`;
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function group(transform: string, parts: string[]): string {
  return `<g transform="${transform}">${parts.join("")}</g>`;
}

export function repeat(count: number, draw: (step: number) => string): string {
  return Array.from({ length: count }, (_, step) => draw(step)).join("");
}

/** Copies of a part drawn about the origin, spaced evenly around a point. */
export function around(x: number, y: number, count: number, part: string): string {
  return repeat(count, (step) =>
    group(`translate(${x} ${y}) rotate(${(360 / count) * step})`, [part]),
  );
}
