import { decodeXML } from 'entities/decode';
import { mapItems, runSubtask, type Task } from '../../../time/task';
import { convertHtml } from '../convertHtml';
import type { ImportWarnings } from '../ImportWarnings';
import type { SourceRecord } from '../sourceRecord';
import { parseXml } from '../xml/parseXml';
import { findChild, findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';
import { readPlacemarkParts } from './kmlGeometry';
import { getPlacemarkColor, indexStyles, type StylesById } from './kmlStyles';

const FEATURE_ELEMENT_PATTERN = /^(Placemark|NetworkLink|(Ground|Screen|Photo)Overlay)$/;

/** Turns markup that a description holds without CDATA back into HTML text. */
function consumeDescriptionMarkup({ name, text, parent }: XmlElement): boolean {
  let ancestor = parent;
  while (ancestor && ancestor.name !== 'description') ancestor = ancestor.parent;
  if (!ancestor || !parent) return false;
  parent.text += `<${name}>${text}</${name}>`;
  return true;
}

function readExtendedData(placemark: XmlElement): Record<string, string> {
  const fields = findDescendants(
    findChild(placemark, 'ExtendedData'),
    ({ name, children }) => name === 'Data' || children.length === 0,
  );
  return Object.fromEntries(
    fields.map((field) => [
      decodeXML(field.attributes.name ?? field.name),
      field.name === 'Data' ? getChildText(field, 'value') : field.text,
    ]),
  );
}

function readPlacemark(
  placemark: XmlElement,
  label: string,
  stylesById: StylesById,
  warnings: ImportWarnings,
): SourceRecord {
  const name = getChildText(placemark, 'name');
  const parts = readPlacemarkParts(placemark);
  const descriptionHtml = getChildText(placemark, 'description');
  const description = convertHtml(descriptionHtml);
  const { pdfmaps_photos: avenzaPhotos, ...extendedData } = readExtendedData(placemark);
  if (avenzaPhotos?.trim() || /<img\s/i.test(descriptionHtml)) warnings.add('photo', name || label);

  const [time] = findDescendants(placemark, (element) => /^(when|begin)$/.test(element.name));
  return {
    label,
    parts,
    attributes: { ...description.fields, ...extendedData },
    name,
    notes: description.text,
    color: getPlacemarkColor(placemark, parts, stylesById),
    time: time?.text,
    layerName: placemark.parent?.name === 'Folder' ? getChildText(placemark.parent, 'name') : '',
  };
}

/** `archivePaths` lists the other files of a KMZ; a link to one of them is not external. */
export function* readKml(
  text: string,
  warnings: ImportWarnings,
  archivePaths: string[] = [],
): Task<SourceRecord[]> {
  const root = yield* runSubtask(parseXml(text, consumeDescriptionMarkup), 0, 0.5);
  const stylesById = indexStyles(root);
  const placemarks: XmlElement[] = [];
  for (const feature of findDescendants(root, ({ name }) => FEATURE_ELEMENT_PATTERN.test(name))) {
    const label = getChildText(feature, 'name') || 'Unnamed';
    if (feature.name === 'Placemark') placemarks.push(feature);
    else if (feature.name !== 'NetworkLink') warnings.add('image-overlay', label);
    else if (!archivePaths.includes(getChildText(findChild(feature, 'Link'), 'href'))) {
      warnings.add('network-link', label);
    }
  }
  const records = mapItems(placemarks, (placemark, index) =>
    readPlacemark(placemark, `Placemark ${index + 1}`, stylesById, warnings),
  );
  return yield* runSubtask(records, 0.5, 1);
}
