// Bundled data holds each text twice, in fields such as nameAr and nameEn.

export function getLocalizedField(record, fieldName, language) {
  return record[fieldName + (language === 'ar' ? 'Ar' : 'En')];
}
