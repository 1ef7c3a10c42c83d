families: [metals]
classes:
  - id: cadmium-compounds
    label: cadmium et ses composés
    links:
      RG-61: le cadmium et ses composés
      RG-61bis: poussières ou fumées renfermant du cadmium
      RA-42: le cadmium et ses composés
entries:
  - name: cadmium
    cas: { 7440-43-9: sandre }
    synonyms: [Cd, sels de cadmium, fumées de cadmium, poussières de cadmium, composés du cadmium]
    classes: [cadmium-compounds]
  - name: alliages de cadmium
    synonyms: [brasure au cadmium, pièces cadmiées]
    classes: [cadmium-compounds]
    links:
      RG-61: soudure avec alliage de cadmium
      RA-42: soudure avec alliage de cadmium
  - name: accumulateurs au nickel-cadmium
    synonyms: [batteries nickel-cadmium, piles nickel-cadmium, NiCd]
    classes: [cadmium-compounds]
  - name: oxyde de cadmium
    cas: { 1306-19-0: sandre }
    synonyms: [CdO, cadmium oxide]
    classes: [cadmium-compounds]
  - name: hydroxyde de cadmium
    cas: { 21041-95-2: clp }
    synonyms: [cadmium hydroxide]
    classes: [cadmium-compounds]
  - name: chlorure de cadmium
    cas: { 10108-64-2: clp }
    synonyms: [cadmium chloride]
    classes: [cadmium-compounds]
  - name: sulfate de cadmium
    cas: { 10124-36-4: clp, 7790-84-3: pubchem }
    synonyms: [cadmium sulfate]
    classes: [cadmium-compounds]
  - name: sulfure de cadmium
    cas: { 1306-23-6: clp }
    synonyms: [jaune de cadmium, cadmium sulfide]
    classes: [cadmium-compounds]
  - name: sulfure de cadmium et de zinc
    cas: { 8048-07-5: tsca, 11129-14-9: tsca, 12442-27-2: tsca }
    synonyms: [Pigment Yellow 35, cadmium zinc sulfide]
    classes: [cadmium-compounds]
  - name: sulfoséléniure de cadmium
    cas: { 58339-34-7: tsca, 12656-57-4: tsca }
    synonyms:
      [
        rouge de cadmium,
        orange de cadmium,
        Pigment Red 108,
        Pigment Orange 20,
        cadmium sulfoselenide,
      ]
    classes: [cadmium-compounds, inorganic-selenium-compounds]
  - name: séléniure de cadmium
    cas: { 1306-24-7: tsca }
    synonyms: [cadmium selenide]
    classes: [cadmium-compounds, inorganic-selenium-compounds]
  - name: tellurure de cadmium
    cas: { 1306-25-8: tsca }
    synonyms: [CdTe, cadmium telluride]
    classes: [cadmium-compounds]
  - name: nitrate de cadmium
    cas: { 10325-94-7: clp }
    synonyms: [cadmium nitrate]
    classes: [cadmium-compounds]
  - name: carbonate de cadmium
    cas: { 513-78-0: clp }
    synonyms: [cadmium carbonate]
    classes: [cadmium-compounds]
  - name: acétate de cadmium
    cas: { 543-90-8: tsca, 5743-04-4: pubchem }
    synonyms: [cadmium acetate]
    classes: [cadmium-compounds]
  - name: cyanure de cadmium
    cas: { 542-83-6: clp }
    synonyms: [cadmium cyanide]
    classes: [cadmium-compounds]
  - name: bromure de cadmium
    cas: { 7789-42-6: tsca }
    synonyms: [cadmium bromide]
    classes: [cadmium-compounds]
  - name: iodure de cadmium
    cas: { 7790-80-9: clp }
    synonyms: [cadmium iodide]
    classes: [cadmium-compounds]
  - name: fluorure de cadmium
    cas: { 7790-79-6: clp }
    synonyms: [cadmium fluoride]
    classes: [cadmium-compounds, inorganic-fluorides]
  - name: tétrafluoroborate de cadmium
    cas: { 14486-19-2: tsca }
    synonyms: [fluoborate de cadmium, cadmium fluoroborate]
    classes: [cadmium-compounds, inorganic-fluorides]
  - name: formiate de cadmium
    cas: { 4464-23-7: clp }
    synonyms: [cadmium formate]
    classes: [cadmium-compounds]
  - name: stéarate de cadmium
    cas: { 2223-93-0: tsca }
    synonyms: [cadmium stearate]
    classes: [cadmium-compounds]
  - name: laurate de cadmium
    cas: { 2605-44-9: tsca }
    synonyms: [cadmium laurate]
    classes: [cadmium-compounds]
  - name: 2-éthylhexanoate de cadmium
    cas: { 2420-98-6: tsca }
    synonyms: [octoate de cadmium, cadmium 2-ethylhexanoate]
    classes: [cadmium-compounds]
