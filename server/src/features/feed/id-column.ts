const ID_BYTES = 16;

/** Each video's id, as 16 bytes at its ordinal. */
export class IdColumn {
  private bytes = Buffer.alloc(0);

  reserve(capacity: number): void {
    this.bytes = Buffer.concat([this.bytes], capacity * ID_BYTES);
  }

  put(ordinal: number, id: string): void {
    this.bytes.write(id.replaceAll('-', ''), ordinal * ID_BYTES, 'hex');
  }

  at(ordinal: number): string {
    const hex = this.bytes.toString('hex', ordinal * ID_BYTES, (ordinal + 1) * ID_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  compare(ordinal: number, other: number): number {
    const { bytes } = this;
    for (let byte = 0; byte < ID_BYTES; byte++) {
      const difference =
        (bytes[ordinal * ID_BYTES + byte] ?? 0) - (bytes[other * ID_BYTES + byte] ?? 0);
      if (difference !== 0) return difference;
    }
    return 0;
  }

  /** Gives a test of whether an ordinal's id is one of these, which seldom has to spell the id out. */
  among(ids: readonly string[]): (ordinal: number) => boolean {
    const { bytes } = this;
    const whole = new Set(ids);
    // An id's last two bytes are random, so they tell nearly all ids apart.
    const tails = new Set(ids.map((id) => parseInt(id.slice(-4), 16)));
    return (ordinal) => {
      const end = (ordinal + 1) * ID_BYTES;
      const tail = ((bytes[end - 2] ?? 0) << 8) | (bytes[end - 1] ?? 0);
      return tails.has(tail) && whole.has(this.at(ordinal));
    };
  }
}
