import { compose, moved, rotate, rotation, scaled, unrotate, type Rotation, type Vec3 } from './maths';

export interface Frame {
  width: number;
  height: number;
  /** Pixels to a world unit at the middle of the picture. One unit is the size of a typical pill. */
  pillPixels: number;
}

/** A pinhole camera that looks at the origin of the ground, which is the plane z = 0. */
export class Camera {
  readonly eye: Vec3;
  private readonly axes: Rotation;
  private readonly focal: number;

  constructor(
    readonly frame: Frame,
    distance: number,
    tilt = 0,
    bearing = 0,
  ) {
    this.axes = compose(rotation(bearing, tilt), rotation(-bearing));
    this.eye = scaled(this.axes[2], distance);
    this.focal = frame.pillPixels * distance;
  }

  ray(x: number, y: number): Vec3 {
    return rotate(this.axes, [x - this.frame.width / 2, y - this.frame.height / 2, -this.focal]);
  }

  groundAt(x: number, y: number): Vec3 {
    const ray = this.ray(x, y);
    return moved(this.eye, ray, -this.eye[2] / ray[2]);
  }

  project(point: Vec3): [number, number] {
    const seen = unrotate(this.axes, moved(point, this.eye, -1));
    const zoom = -this.focal / seen[2];
    return [this.frame.width / 2 + seen[0] * zoom, this.frame.height / 2 + seen[1] * zoom];
  }
}
