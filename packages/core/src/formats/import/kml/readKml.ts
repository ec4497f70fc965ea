import { decodeXML } from 'entities/decode';
import { mapItems, runSubtask, type Task } from '../../../time/task';
import { convertHtml } from '../convertHtml';
import type { ImportWarnings } from '../ImportWarnings';
import { assertFeatureCount } from '../limits';
import type { SourceRecord } from '../sourceRecord';
import { parseXml } from '../xml/parseXml';
import { findChild, findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';
import { readPlacemarkParts } from './kmlGeometry';
import { createColorLookup, readStyleReference, type StyleReference } from './kmlStyles';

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
  warnings: ImportWarnings,
): SourceRecord {
  const name = getChildText(placemark, 'name');
  const parts = readPlacemarkParts(placemark);
  const descriptionHtml = getChildText(placemark, 'description');
  const description = convertHtml(descriptionHtml);
  const { pdfmaps_photos: avenzaPhotos, ...extendedData } = readExtendedData(placemark);
  if (avenzaPhotos?.trim() || findChild(placemark, 'Carousel') || /<img\s/i.test(descriptionHtml)) {
    warnings.add('photo', name || label);
  }

  const [time] = findDescendants(
    placemark,
    (child) => child.name === 'when' || child.name === 'begin',
  );
  return {
    label,
    parts,
    attributes: {
      address: getChildText(placemark, 'address'),
      snippet: getChildText(placemark, 'Snippet'),
      ...description.fields,
      ...extendedData,
    },
    name,
    notes: description.text,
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
  const placemarks: { record: SourceRecord; style: StyleReference }[] = [];

  function consumeElement(element: XmlElement): boolean {
    switch (element.name) {
      case 'Placemark':
        placemarks.push({
          record: readPlacemark(element, `Placemark ${placemarks.length + 1}`, warnings),
          style: readStyleReference(element),
        });
        // An inline style would otherwise hold the rest of its placemark in memory.
        element.children = [];
        assertFeatureCount(placemarks.length);
        return true;
      case 'GroundOverlay':
      case 'PhotoOverlay':
      case 'ScreenOverlay':
        warnings.add('image-overlay', getChildText(element, 'name') || 'Unnamed');
        return true;
      case 'NetworkLink':
        if (!archivePaths.includes(getChildText(findChild(element, 'Link'), 'href'))) {
          warnings.add('network-link', getChildText(element, 'name') || 'Unnamed');
        }
        return true;
      default:
        return consumeDescriptionMarkup(element);
    }
  }

  const root = yield* runSubtask(parseXml(text, consumeElement), 0, 0.9);
  // Colors are resolved last, because a shared style can follow the placemarks that use it.
  const getColor = createColorLookup(root);
  const records = mapItems(placemarks, ({ record, style }) => {
    record.color = getColor(style, record.parts);
    return record;
  });
  return yield* runSubtask(records, 0.9, 1);
}
