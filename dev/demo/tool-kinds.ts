import type { Subject } from "./pictures/picture";

export interface ToolKind {
  name: string;
  categoryId: string;
  /** Null for a kind that came in from a spreadsheet, and so has no photo. */
  subject: Subject | null;
  description: string;
}

function kind(
  name: string,
  categoryId: string,
  subject: Subject | null,
  description = "",
): ToolKind {
  return { name, categoryId, subject, description };
}

export const TOOL_KINDS = {
  hammerDrill: kind("Hammer drill", "drills", "hammerDrill", "Side handle and two batteries."),
  drillDriver: kind("Drill driver", "drills", "drillDriver", "½ in keyless chuck."),
  impactDriver: kind("Impact driver", "drills", "impactDriver", "¼ in hex, with a bit set."),
  circularSaw: kind("Circular saw", "saws", "circularSaw", "7¼ in, with a rip fence."),
  mitreSaw: kind("Mitre saw", "saws", "mitreSaw", "12 in sliding. Lock the head to carry it."),
  recipSaw: kind("Reciprocating saw", "saws", "reciprocatingSaw", "Blades are in the case."),
  grinder: kind("Angle grinder", "saws", "angleGrinder", "4½ in. The guard stays on."),
  generator: kind("Generator 5 kW", "power-and-air", "generator", "Unleaded. Outdoors only."),
  compressor: kind("Compressor", "power-and-air", "compressor", "Drain the tank after a shift."),
  nailer: kind("Framing nailer", "power-and-air", "nailGun", "Takes nails up to 3½ in."),
  cordReel: kind("Cord reel", "power-and-air", "cordReel", "100 ft, four outlets."),
  laser: kind("Rotary laser", "measuring", "rotaryLaser", "With tripod, receiver and rod."),
  level: kind("Level 48 in", "measuring", "level"),
  ladder: kind("Step ladder 6 ft", "ladders", "ladder", "Fibreglass, rated for 300 lb."),
  jackhammer: kind("Jackhammer", "concrete", "jackhammer", "With point and flat chisels."),
  compactor: kind("Plate compactor", "concrete", "plateCompactor", "Takes two to lift."),
  mixer: kind("Concrete mixer", "concrete", "concreteMixer", "Rinse the drum after every use."),
  vacuum: kind("Shop vacuum", "site-gear", "shopVacuum", "Wet and dry, with a HEPA filter."),
  light: kind("Work light", "site-gear", "workLight"),
  screws: kind("Deck screws 3 in", "consumables", "screws", "350 to a box."),
  blades: kind("Saw blades 7¼ in", "consumables", "blades", "24-tooth, for framing."),
  caulk: kind("Exterior caulk", "consumables", "caulk", "White. Keep it from freezing."),
  adhesive: kind("Subfloor adhesive", "consumables", "caulk"),
  sledgehammer: kind("Sledgehammer 10 lb", "hand-tools", null),
  wheelbarrow: kind("Wheelbarrow", "hand-tools", null),
};
