/** The format's signature, then no flags and no extension. */
const HEADER = Buffer.from('PGCOPY\n\xff\r\n'.padEnd(19, '\0'), 'latin1');
const NONE = -1;

/** Rows for `COPY … (FORMAT binary)`, which spares both sides the work of spelling numbers out. */
export class BinaryRows {
  private readonly bytes: Buffer;
  private readonly view: DataView;
  private end = 0;

  /** Each row takes two bytes of `room`, and each field four more than its value. */
  constructor(room: number) {
    this.bytes = Buffer.alloc(HEADER.length + room + 2);
    this.view = new DataView(this.bytes.buffer, this.bytes.byteOffset, this.bytes.length);
    this.bytes.set(HEADER, this.take(HEADER.length));
  }

  row(fields: number): this {
    this.view.setInt16(this.take(2), fields);
    return this;
  }

  text(utf8: Buffer): this {
    this.bytes.set(utf8, this.field(utf8.length));
    return this;
  }

  float8(value: number | null): this {
    if (value === null) this.field(NONE);
    else this.view.setFloat64(this.field(8), value);
    return this;
  }

  bigint(value: number | null): this {
    if (value === null) this.field(NONE);
    else {
      const at = this.field(8);
      this.view.setInt32(at, Math.floor(value / 2 ** 32));
      this.view.setUint32(at + 4, value >>> 0);
    }
    return this;
  }

  finish(): Buffer {
    return this.row(NONE).bytes.subarray(0, this.end);
  }

  /** Writes a field's size, and gives the place for its value. */
  private field(size: number): number {
    this.view.setInt32(this.take(4), size);
    return this.take(Math.max(0, size));
  }

  private take(size: number): number {
    this.end += size;
    return this.end - size;
  }
}
