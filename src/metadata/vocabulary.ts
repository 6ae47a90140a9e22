import { firstMatch } from '@/formats/rules';
import type { TagName } from '@/lang/en/tags';
import type { TagGroup } from '@/types/metadata';

/** The names that EXIF, XMP, IPTC, PNG, C2PA and video have for each thing that we name. */
const KEYS: Partial<Record<TagName, string>> = {
  Place: `Location Sublocation LocationName ContentLocationName GPSAreaInformation Landmark
    ShotLocation Locality`,
  City: 'City',
  Region: 'State ProvinceState StateProvince WorldRegion',
  Country: 'Country CountryName CountryCode ContentLocationCode',
  Altitude: 'GPSAltitude AbsoluteAltitude Altitude',
  'Height above take-off': 'RelativeAltitude',
  'Camera direction': 'GPSImgDirection GPSDestBearing PoseHeadingDegrees',
  'Direction of travel': 'GPSTrack',
  Speed: 'GPSSpeed',
  'Position accuracy': 'GPSHPositioningError GPSHorizontalAccuracy',
  'Positioned by': 'GPSProcessingMethod',

  'Camera owner': 'OwnerName CameraOwnerName',
  'Serial number': 'SerialNumber BodySerialNumber CameraSerialNumber DroneSerialNumber',
  'Lens serial number': 'LensSerialNumber',
  'Camera label': 'CameraLabel',
  'Camera maker': 'Make Manufacturer',
  'Camera model': 'Model UniqueCameraModel DroneModel',
  Lens: 'Lens LensModel',
  'Lens maker': 'LensMake',
  'Shot number': 'ImageNumber',
  Exposure: 'ExposureTime',
  Aperture: 'FNumber',
  ISO: 'ISO ISOSpeed ISOSpeedRatings PhotographicSensitivity RecommendedExposureIndex',
  'Focal length': 'FocalLength',
  'Focal length, full frame': 'FocalLengthIn35mmFormat FocalLengthIn35mmFilm',
  'Digital zoom': 'DigitalZoomRatio',
  'Distance to subject': 'SubjectDistance ApproximateFocusDistance',
  'Exposure correction': 'ExposureCompensation ExposureBiasValue',
  Flash: 'Flash Fired',
  'Shooting mode': 'ExposureProgram',
  'Exposure mode': 'ExposureMode',
  'Scene mode': 'SceneCaptureType',
  'Light metering': 'MeteringMode',
  'White balance': 'WhiteBalance',
  Contrast: 'Contrast',
  Saturation: 'Saturation',
  Sharpness: 'Sharpness',
  'Other camera settings': `ShutterSpeedValue ApertureValue MaxApertureValue BrightnessValue
    LightSource SensingMethod SensitivityType FileSource SceneType CustomRendered GainControl
    SubjectArea SubjectLocation SubjectDistanceRange CFAPattern LensInfo LensSpecification LensID
    ExposureIndex CompositeImage FocalPlaneXResolution FocalPlaneYResolution
    FocalPlaneResolutionUnit FlashCompensation`,

  'Taken on': 'DateTimeOriginal DateCreated',
  'Time zone': 'OffsetTime OffsetTimeOriginal OffsetTimeDigitized TimeZoneOffset',
  'GPS time (UTC)': 'GPSDateStamp GPSTimeStamp GPSDateTime',
  'Created on': `CreateDate DateTimeDigitized DigitalCreationDate CreationTime CreationDate
    DateCreate`,
  'Changed on': 'ModifyDate DateTime MetadataDate DateModify DateTimestamp When',

  'Generator prompt': 'Parameters Prompt NegativePrompt Dream SdMetadata InvokeaiMetadata',
  'Generator workflow': 'Workflow InvokeaiGraph InvokeaiWorkflow',
  'Original file name': `RawFileName PreservedFileName OriginalFileName OriginalRawFileName
    DocumentName FilePath`,
  'Device or computer': 'HostComputer',
  Software: `Software CreatorTool ProcessingSoftware OriginatingProgram SoftwareAgent
    ClaimGenerator xmptk xaptk`,
  Firmware: 'Firmware',
  'Editing history': 'ImageHistory History Action',

  'People named': 'PersonInImage PersonDisplayName PersonName People',
  Author: 'Artist Author Creator Byline XPAuthor Writer CaptionWriter ImageCreatorName',
  'Contact details': 'Contact',
  Copyright: 'Copyright CopyrightNotice Rights CopyrightOwnerName UsageTerms WebStatement',
  Credit: 'Credit Source',
  Title: 'Title ObjectName Headline XPTitle',
  Description: 'Description ImageDescription Caption XPSubject',
  Comment: 'Comment UserComment XPComment Notes',
  Keywords: `Keywords Subject XPKeywords HierarchicalSubject TagsList LastKeywordXMP
    LastKeywordIPTC CatalogSets`,
  Instructions: 'Instructions SpecialInstructions',
  'Unique ID': `ImageUniqueID DocumentID InstanceID OriginalDocumentID BurstID ContentIdentifier
    UniqueDocumentID DigImageGUID`,
  Rating: 'Rating',
  Orientation: 'Orientation',
  'Format details': `ExifVersion FlashpixVersion ComponentsConfiguration CompressedBitsPerPixel
    YCbCrPositioning YCbCrSubSampling YCbCrCoefficients ColorSpace ColorMode ICCProfile
    ResolutionUnit InteropIndex InteropVersion RelatedImageWidth RelatedImageHeight BitsPerSample
    Compression PhotometricInterpretation SamplesPerPixel PlanarConfiguration TileWidth TileLength
    SubSecTime SubSecTimeOriginal SubSecTimeDigitized NativeDigest LegacyIPTCDigest HasExtendedXMP
    ApplicationRecordVersion Format PrintIM Padding OffsetSchema ExifOffset GPSInfo GPSVersionID
    GPSMapDatum GPSStatus GPSMeasureMode GPSDifferential GPSDOP GPSSatellites
    ImageWidth ImageHeight ImageLength ExifImageWidth ExifImageHeight ExifImageLength
    PixelXDimension PixelYDimension XResolution YResolution ProgramVersion`
};

/** Structures whose fields mean something else outside them. The first match counts. */
const STRUCTURES: [RegExp, TagName][] = [
  [/RegionList\/[^/]*Name$/, 'People named'],
  [/(^|\/)author\/name$/, 'Author'],
  [/(claim_generator_info|softwareAgent)\/name$/, 'Software'],
  [/CreatorContactInfo\/|:Licensor\//, 'Contact details'],
  [/^(crs|crss|darktable):(?!RawFileName)/, 'Editing settings']
];

/** Structures whose remaining fields are shown together. */
const BUNDLES: [RegExp, TagName][] = [
  [/:Region(s|Info)\//, 'Face positions'],
  [/:(DerivedFrom|Ingredients|Pantry|DocumentAncestors)/, 'Source files'],
  [/^c2pa\//, 'Details in the credentials'],
  [/Camera:(MotionPhoto|MicroVideo)|^G(Depth|Image|Focus|Audio):/, 'Format details'],
  [/:Flash\//, 'Other camera settings'],
  [/:History\/|^(G?Container|hdrgm|apdi|HDRGainMap|thumbnail):/, 'Format details']
];

/** The names that make a photo's location `found`, besides coordinates. */
export const PLACES: TagName[] = ['Place', 'City', 'Region', 'Country'];

/** Rows that gather their values. */
export const LISTS: TagName[] = [
  'People named',
  'Keywords',
  'Contact details',
  'Editing history',
  'Source files',
  'Unique ID',
  'Country'
];

/** Rows that only count their fields, whose numbers and codes would tell a sharer nothing. */
export const COUNTED: TagName[] = [
  'Other camera settings',
  'Details in the credentials',
  'Editing settings',
  'Face positions',
  'Format details'
];

/** Lower case and letters and digits only, so that `Creation Time` and `creation_time` meet. */
export const squash = (key: string): string => key.toLowerCase().replace(/[^a-z\d]/g, '');

/** A field's own name, without its structures or its prefix. */
export const localName = (key: string): string =>
  key.slice(Math.max(key.lastIndexOf('/'), key.lastIndexOf(':')) + 1);

const NAMES = new Map(
  (Object.entries(KEYS) as [TagName, string][]).flatMap(([name, keys]) =>
    keys.split(/\s+/).map(key => [squash(key), name] as const)
  )
);

export function nameFor(key: string): TagName | undefined {
  // In an edit's history these words describe the edit, and not a generator's input.
  if (key.endsWith('stEvt:parameters')) return 'Editing history';
  return (
    firstMatch(STRUCTURES, key) ??
    NAMES.get(squash(localName(key))) ??
    NAMES.get(squash(key)) ??
    firstMatch(BUNDLES, key)
  );
}

const GROUP_HINTS: [RegExp, TagGroup][] = [
  [/GPS|Gps|:Location(Created|Shown)\//, 'location'],
  [/Date|date$|Time(?!stampUs)|timestamp/, 'date'],
  [
    /Software|Version|Application|Program|^(xmpMM|crs|crss|darktable|GIMP|digiKam):|^c2pa\//,
    'software'
  ],
  [/Camera|Lens|Exposure|Focus|Sensor|^(exif|exifEX|aux|drone-\w+):/, 'camera']
];

/** For a field that has no name of ours. */
export const guessGroup = (key: string): TagGroup => firstMatch(GROUP_HINTS, key) ?? 'other';
