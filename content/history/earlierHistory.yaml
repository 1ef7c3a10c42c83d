# Creation date and known decrees of each table before tracking starts; amendments/ has the rest.
# LEGI links only the decrees of the current version of an article. The lists are not exhaustive.
# createdOn is the date printed in a version of the table, or the start of its first version if it
# was added after codification, or else the date given by INRS (RA-21, RA-29, RA-47bis).
# Sources: DILA (LEGI), Etalab (codes-juridiques-francais), INRS.
RG-1:
  createdOn: 1919-10-27
  decrees: [89-667, 91-877, 2008-1043]
  otherReferences:
    - { label: Décision du Conseil d’État n° 322824 du 10 mars 2010, date: 2010-03-10 }
RG-2: { createdOn: 1919-10-27, decrees: [2003-110] }
RG-3: { createdOn: 1931-01-04 }
RG-4: { createdOn: 1931-01-04, decrees: [87-582, 2009-56] }
RG-4bis: { createdOn: 1987-07-28, decrees: [87-582] }
RG-5: { createdOn: 1931-01-04, decrees: [2003-110] }
RG-6: { createdOn: 1931-01-04 }
RG-7: { createdOn: 1936-07-18 }
RG-8: { createdOn: 1936-07-18, decrees: [2003-110] }
RG-9: { createdOn: 1936-07-18 }
RG-10: { createdOn: 1936-07-18, decrees: [2003-110, 2003-1128] }
RG-10bis: { createdOn: 1982-01-28, decrees: [82-99, 85-630, 89-667, 2003-110] }
RG-10ter: { createdOn: 1984-06-26, decrees: [2003-110] }
RG-11: { createdOn: 1938-12-14, decrees: [2003-110] }
RG-12: { createdOn: 1938-12-14, decrees: [87-582, 2003-110, 2007-1083] }
RG-13: { createdOn: 1938-12-14, decrees: [2003-110] }
RG-14: { createdOn: 1938-12-14, decrees: [87-582] }
RG-15: { createdOn: 1938-12-14, decrees: [89-667, 95-1196] }
RG-15bis: { createdOn: 1995-11-10, decrees: [2003-110] }
RG-15ter: { createdOn: 1995-11-10, decrees: [2012-936] }
RG-16: { createdOn: 1938-12-14, decrees: [46-2959, 55-1212, 72-1010, 88-575] }
RG-16bis: { createdOn: 1988-05-07, decrees: [91-877, 95-1196, 2009-56] }
RG-18: { createdOn: 1938-12-14, decrees: [88-575] }
RG-19: { createdOn: 1936-07-18, decrees: [88-575, 99-645, 2009-1194] }
RG-20: { createdOn: 1942-12-20 }
RG-20bis: { createdOn: 1985-06-23, decrees: [87-582] }
RG-20ter: { createdOn: 1997-05-08, decrees: [97-454] }
RG-21: { createdOn: 1942-12-20 }
RG-22: { createdOn: 1945-07-18 }
RG-23: { createdOn: 1945-07-18 }
RG-24: { createdOn: 1945-07-18 }
RG-25: { createdOn: 1945-08-03, decrees: [92-1348, 95-1196, 97-454, 2000-214, 2003-286] }
RG-26: { createdOn: 1948-03-19 }
RG-27: { createdOn: 1948-03-19 }
RG-28: { createdOn: 1949-02-11 }
RG-29: { createdOn: 1949-02-11 }
RG-30:
  createdOn: 1945-08-03
  decrees: [2000-343]
  otherReferences:
    - { label: Décision du Conseil d’État n° 222313 du 16 mai 2001, date: 2001-05-16 }
RG-30bis: { createdOn: 1996-05-25, decrees: [2000-343] }
RG-31: { createdOn: 1950-09-02, decrees: [2003-110] }
RG-32: { createdOn: 1951-10-21 }
RG-33: { createdOn: 1951-10-21, decrees: [2003-110] }
RG-34: { createdOn: 1951-10-21, decrees: [87-582, 89-667] }
RG-36: { createdOn: 1958-01-09, decrees: [88-575, 2003-110] }
RG-36bis: { createdOn: 1989-09-17, decrees: [2009-56] }
RG-37: { createdOn: 1958-01-09, decrees: [2003-110] }
RG-37bis: { createdOn: 1982-01-28, decrees: [89-667, 2003-110] }
RG-37ter: { createdOn: 1987-07-28, decrees: [87-582] }
RG-38: { createdOn: 1958-01-09, decrees: [2003-110] }
RG-39: { createdOn: 1958-01-09 }
RG-40: { createdOn: 1958-01-09, decrees: [92-1348, 99-645, 2014-605] }
RG-41: { createdOn: 1960-10-11, decrees: [89-667, 2003-110] }
RG-42: { createdOn: 1963-04-20, decrees: [91-877, 95-52, 2003-924] }
RG-43: { createdOn: 1963-04-20, decrees: [89-667, 2003-110, 2009-56] }
RG-43bis: { createdOn: 2009-01-17, decrees: [2009-56] }
RG-44: { createdOn: 1967-02-18, decrees: [87-582, 88-575, 92-1348, 2000-343, 2005-262] }
RG-44bis: { createdOn: 1992-12-24, decrees: [2000-343, 2005-262] }
RG-45: { createdOn: 1967-02-18, decrees: [99-645] }
RG-46: { createdOn: 1967-02-18, decrees: [88-575] }
RG-47: { createdOn: 1967-02-18, decrees: [2003-110, 2004-184] }
RG-49: { createdOn: 1972-11-09, decrees: [2003-110] }
RG-49bis: { createdOn: 2003-02-13, decrees: [2003-110] }
RG-50: { createdOn: 1972-11-09, decrees: [2003-110] }
RG-51: { createdOn: 1972-11-09, decrees: [2003-110, 2006-985] }
RG-52: { createdOn: 1972-11-09, decrees: [87-582, 91-877] }
RG-52bis: { createdOn: 2017-05-08, decrees: [2017-812] }
RG-53: { createdOn: 1972-11-09, decrees: [88-575] }
RG-54: { createdOn: 1972-11-09 }
RG-55: { createdOn: 1972-11-09 }
RG-56: { createdOn: 1972-11-09 }
RG-57: { createdOn: 1972-11-09, decrees: [91-877, 2011-1315, 2012-937, 2017-812] }
RG-58: { createdOn: 1972-11-09 }
RG-59: { createdOn: 1973-03-02 }
RG-61: { createdOn: 1973-03-02 }
RG-61bis:
  createdOn: 2007-12-16
  decrees: [2007-1754]
  otherReferences:
    - { label: Décision du Conseil d’État n° 313243 du 1er juillet 2009, date: 2009-07-01 }
RG-62: { createdOn: 1973-03-02, decrees: [2003-110, 2006-986] }
RG-63: { createdOn: 1973-03-02, decrees: [89-667, 2003-110] }
RG-64: { createdOn: 1974-05-03 }
RG-65: { createdOn: 1977-06-19, decrees: [89-667, 92-1348, 2003-110] }
RG-66: { createdOn: 1977-06-19, decrees: [89-667, 92-1348, 97-454, 2003-110] }
RG-66bis: { createdOn: 2003-02-13, decrees: [2003-1128] }
RG-67: { createdOn: 1980-04-03 }
RG-68: { createdOn: 1980-04-03, decrees: [88-575] }
RG-69: { createdOn: 1980-07-19, decrees: [91-877, 95-1196] }
RG-70: { createdOn: 1980-07-19, decrees: [2000-214] }
RG-70bis: { createdOn: 2000-03-09, decrees: [2000-214] }
RG-70ter: { createdOn: 2000-03-09, decrees: [2000-214] }
RG-71: { createdOn: 1982-09-17 }
RG-71bis: { createdOn: 1991-09-07, decrees: [91-877] }
RG-72: { createdOn: 1983-02-06 }
RG-73: { createdOn: 1983-02-06, decrees: [2003-110] }
RG-74: { createdOn: 1984-06-26, decrees: [2003-110] }
RG-75: { createdOn: 1984-06-26 }
RG-76: { createdOn: 1984-06-26, decrees: [92-1348, 99-95, 2015-1419] }
RG-77: { createdOn: 1983-11-19, decrees: [89-667] }
RG-78: { createdOn: 1983-11-19 }
RG-79: { createdOn: 1985-06-23, decrees: [91-877, 2017-812] }
RG-80: { createdOn: 1985-06-23 }
RG-81: { createdOn: 1987-07-28, decrees: [87-582] }
RG-82: { createdOn: 1987-07-28, decrees: [2003-110] }
RG-83: { createdOn: 1987-07-28, decrees: [87-582] }
RG-84: { createdOn: 1987-07-28, decrees: [2003-110, 2007-457] }
RG-85: { createdOn: 1987-07-28, decrees: [87-582] }
RG-86: { createdOn: 1988-05-07, decrees: [88-575] }
RG-87: { createdOn: 1988-05-07, decrees: [88-575] }
RG-88: { createdOn: 1988-05-07, decrees: [88-575] }
RG-89: { createdOn: 1989-09-17, decrees: [89-667] }
RG-90: { createdOn: 1989-09-17, decrees: [89-667] }
RG-91: { createdOn: 1992-12-24, decrees: [2005-1353] }
RG-92: { createdOn: 1995-01-18, decrees: [95-52] }
RG-93: { createdOn: 1995-01-18, decrees: [95-52] }
RG-94: { createdOn: 1996-05-25, decrees: [2005-1354] }
RG-95: { createdOn: 1997-05-08, decrees: [97-454] }
RG-96: { createdOn: 1999-02-16, decrees: [99-95] }
RG-97: { createdOn: 1999-02-16, decrees: [99-95] }
RG-98: { createdOn: 1999-02-16, decrees: [99-95] }
RG-99: { createdOn: 2017-05-08, decrees: [2017-812] }
RG-100: { createdOn: 2020-09-16, decrees: [2020-1131] }
RA-5: { decrees: [2007-1121] }
RA-10: { decrees: [2008-832] }
RA-18: { decrees: [2014-1375] }
RA-21: { createdOn: 1973-06-19, decrees: [73-532, 76-74, 84-1299, 2009-1295] }
RA-22: { decrees: [2008-832] }
RA-28: { decrees: [2012-665] }
RA-28bis: { createdOn: 2012-05-07, decrees: [2012-665] }
RA-29: { createdOn: 1973-06-19, decrees: [73-532, 76-74, 82-608] }
RA-35bis: { decrees: [2012-1265] }
RA-36: { decrees: [2007-1121] }
RA-43: { decrees: [2009-1295] }
RA-45: { decrees: [2009-1295] }
RA-46: { decrees: [2007-1121] }
RA-47: { decrees: [2007-1121] }
RA-47bis:
  createdOn: 1998-06-17
  decrees: [2007-1121]
  otherReferences:
    - { label: Décret du 17 juin 1998, date: 1998-06-17 }
RA-48: { decrees: [2009-1295] }
RA-57: { decrees: [2008-832] }
RA-58: { createdOn: 2012-05-07, decrees: [2012-665, 2020-1125] }
RA-59: { createdOn: 2015-06-10, decrees: [2015-636, 2019-312] }
RA-60: { createdOn: 2020-09-16, decrees: [2020-1131] }
