families: [pesticides]
entries:
  - name: phosphure d'aluminium
    cas: { 20859-73-8: sandre }
    synonyms: [aluminium phosphide, Phostoxin]
    classes: [phosphides, pesticides]
  - name: phosphure de magnésium
    cas: { 12057-74-8: c3po }
    synonyms: [magnesium phosphide]
    classes: [phosphides, pesticides]
  - name: phosphure de calcium
    cas: { 1305-99-3: c3po }
    synonyms: [calcium phosphide]
    classes: [phosphides, pesticides]
  - name: phosphure de zinc
    cas: { 1314-84-7: c3po }
    synonyms: [zinc phosphide]
    classes: [phosphides, pesticides]
  - name: phosphine
    cas: { 7803-51-2: labour_code }
    synonyms: [phosphane, phosphure d'hydrogène, PH3]
    classes: [pesticides]
  - name: fluorure de sulfuryle
    cas: { 2699-79-8: sandre }
    synonyms: [sulfuryl fluoride, Profume]
    classes: [pesticides]
  - name: chloropicrine
    cas: { 76-06-2: sandre }
    synonyms: [trichloronitrométhane, chloropicrin]
    classes: [pesticides]
  - name: 1,3-dichloropropène
    cas: { 542-75-6: sandre }
    synonyms: [dichloropropène, Telone]
    classes: [pesticides, skin-sensitisers]
  - name: dazomet
    cas: { 533-74-4: sandre }
    synonyms: [Basamid]
    classes: [pesticides]
  - name: isothiocyanate de méthyle
    cas: { 556-61-6: sandre }
    synonyms: [MITC, methyl isothiocyanate]
    classes: [pesticides, skin-sensitisers]
  - name: tétrathiocarbonate de sodium
    cas: { 7345-69-9: sandre }
    synonyms: [sodium tetrathiocarbonate]
    classes: [pesticides]
