export { CM_PER_FOOT, CM_PER_INCH, type LengthUnit } from './conversion';
export { formatAngle, formatArea, formatLength, formatSize } from './format';
export { parseLength, parseSize, parseWallLength, type LengthKind, type ParsedLength } from './parseLength';
export {
  applyKey,
  formatQuantity,
  getInputText,
  getRangeError,
  readInput,
  type KeypadInput,
  type KeypadKey,
  type KeypadReading,
  type Quantity,
  type ValueRange,
} from './keypadInput';
