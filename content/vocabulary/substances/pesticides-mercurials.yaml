families: [pesticides, metals]
entries:
  - name: fongicides organomercuriels
    synonyms: [pesticides mercuriels, mercurial fungicides]
    classes: [mercury-compounds, fungicides, pesticides]
  - name: acétate de phénylmercure
    cas: { 62-38-4: clp }
    synonyms: [acétate phénylmercurique, phenylmercury acetate]
    classes: [mercury-compounds, fungicides, pesticides, organomercurial-disinfectants]
  - name: chlorure de phénylmercure
    cas: { 100-56-1: pubchem }
    synonyms: [phenylmercury chloride]
    classes: [mercury-compounds, fungicides, pesticides]
  - name: chlorure de 2-méthoxyéthylmercure
    cas: { 123-88-6: clp }
    synonyms: [2-methoxyethylmercury chloride]
    classes: [mercury-compounds, fungicides, pesticides]
  - name: silicate de méthoxyéthylmercure
    synonyms: [methoxyethylmercury silicate]
    classes: [mercury-compounds, fungicides, pesticides]
  - name: chlorure d'éthylmercure
    cas: { 107-27-7: pubchem }
    synonyms: [ethylmercury chloride]
    classes: [mercury-compounds, fungicides, pesticides]
  - name: phosphate d'éthylmercure
    cas: { 2235-25-8: pubchem }
    synonyms: [ethylmercury phosphate]
    classes: [mercury-compounds, fungicides, pesticides]
