families: [metals]
classes:
  - id: lead-compounds
    label: plomb et ses composés
    links:
      RG-1: Affections dues au plomb et à ses composés
      RA-18: Affections dues au plomb et à ses composés
entries:
  - name: plomb
    cas: { 7439-92-1: sandre }
    synonyms:
      [
        lead,
        Pb,
        plomb métallique,
        poussières de plomb,
        fumées de plomb,
        vapeurs de plomb,
        sels de plomb,
        composés du plomb,
        grenaille de plomb,
      ]
    classes: [lead-compounds]
  - name: peinture au plomb
    synonyms: [peinture plombifère, lead paint]
    classes: [lead-compounds]
    links:
      RG-1: peintures plombifères
      RA-18: peintures plombifères
  - name: alliages de plomb
    synonyms: [étain-plomb, soudure au plomb, brasure étain-plomb, plomb d'imprimerie, lead solder]
    classes: [lead-compounds]
    links:
      RG-1: plomb, de ses minerais, de ses alliages
      RA-18: alliage de plomb
  - name: batteries au plomb
    synonyms: [accumulateurs au plomb, lead-acid battery]
    classes: [lead-compounds]
  - name: émail au plomb
    synonyms: [émaux plombifères, glaçure au plomb, fritte de plomb, cristal au plomb]
    classes: [lead-compounds]
  - name: monoxyde de plomb
    cas: { 1317-36-8: sandre }
    synonyms:
      [
        litharge,
        massicot de plomb,
        oxyde de plomb,
        oxyde de plomb jaune,
        PbO,
        lead monoxide,
        lead oxide,
      ]
    classes: [lead-compounds]
  - name: minium
    cas: { 1314-41-6: tsca }
    synonyms:
      [
        tétraoxyde de triplomb,
        minium de plomb,
        oxyde de plomb rouge,
        mine orange,
        tétroxyde de plomb,
        Pb3O4,
        red lead,
        lead tetroxide,
      ]
    classes: [lead-compounds]
  - name: dioxyde de plomb
    cas: { 1309-60-0: tsca }
    synonyms: [bioxyde de plomb, peroxyde de plomb, PbO2, lead dioxide]
    classes: [lead-compounds]
  - name: carbonate basique de plomb
    cas: { 1319-46-6: tsca }
    synonyms: [céruse, blanc de céruse, blanc de plomb, hydroxycarbonate de plomb, white lead]
    classes: [lead-compounds]
  - name: carbonate de plomb
    cas: { 598-63-0: tsca }
    synonyms: [cérusite, lead carbonate]
    classes: [lead-compounds]
  - name: sulfure de plomb
    cas: { 1314-87-0: tsca }
    synonyms: [galène, minerai de plomb, lead sulfide]
    classes: [lead-compounds]
  - name: sulfate de plomb
    cas: { 7446-14-2: tsca, 15739-80-7: tsca }
    synonyms: [anglésite, lead sulfate]
    classes: [lead-compounds]
  - name: sulfate basique de plomb
    cas: { 12036-76-9: tsca, 12765-51-4: tsca }
    synonyms: [oxysulfate de plomb, lead oxide sulfate]
    classes: [lead-compounds]
  - name: sulfate tribasique de plomb
    cas: { 12202-17-4: tsca }
    synonyms: [trioxysulfate de tétraplomb, tribasic lead sulfate]
    classes: [lead-compounds]
  - name: sulfate tétrabasique de plomb
    cas: { 12065-90-6: tsca, 52732-72-6: tsca }
    synonyms: [tétraoxysulfate de pentaplomb, tetrabasic lead sulfate]
    classes: [lead-compounds]
  - name: acétate de plomb
    cas: { 301-04-2: clp, 6080-56-4: pubchem }
    synonyms: [diacétate de plomb, acétate de plomb trihydraté, lead acetate]
    classes: [lead-compounds]
  - name: acétate basique de plomb
    cas: { 1335-32-6: canada, 51404-69-4: tsca }
    synonyms: [sous-acétate de plomb, basic lead acetate]
    classes: [lead-compounds]
  - name: tétraacétate de plomb
    cas: { 546-67-8: tsca }
    synonyms: [lead tetraacetate]
    classes: [lead-compounds]
  - name: nitrate de plomb
    cas: { 10099-74-8: tsca }
    synonyms: [dinitrate de plomb, lead nitrate]
    classes: [lead-compounds]
  - name: chlorure de plomb
    cas: { 7758-95-4: sandre }
    synonyms: [dichlorure de plomb, lead chloride]
    classes: [lead-compounds]
  - name: bromure de plomb
    cas: { 10031-22-8: tsca }
    synonyms: [lead bromide]
    classes: [lead-compounds]
  - name: iodure de plomb
    cas: { 10101-63-0: tsca }
    synonyms: [lead iodide]
    classes: [lead-compounds]
  - name: fluorure de plomb
    cas: { 7783-46-2: tsca }
    synonyms: [lead fluoride]
    classes: [lead-compounds, inorganic-fluorides]
  - name: tétrafluoroborate de plomb
    cas: { 13814-96-5: tsca }
    synonyms: [fluoborate de plomb, lead fluoroborate]
    classes: [lead-compounds, inorganic-fluorides]
  - name: hexafluorosilicate de plomb
    cas: { 25808-74-6: clp }
    synonyms: [fluosilicate de plomb, lead hexafluorosilicate]
    classes: [lead-compounds, inorganic-fluorides]
  - name: hydroxyde de plomb
    cas: { 19783-14-3: tsca }
    synonyms: [lead hydroxide]
    classes: [lead-compounds]
  - name: chromate de plomb
    cas: { 7758-97-6: clp }
    synonyms: [jaune de chrome, lead chromate]
    classes: [lead-compounds]
  - name: jaune de sulfochromate de plomb
    cas: { 1344-37-2: clp }
    synonyms: [sulfochromate de plomb, Pigment Yellow 34, lead sulfochromate yellow]
    classes: [lead-compounds]
  - name: rouge de chromate, de molybdate et de sulfate de plomb
    cas: { 12656-85-8: clp }
    synonyms: [orange de molybdène, Pigment Red 104, lead chromate molybdate sulfate red]
    classes: [lead-compounds]
  - name: chromate basique de plomb
    cas: { 18454-12-1: tsca }
    synonyms: [orange de chrome, basic lead chromate]
    classes: [lead-compounds]
  - name: antimoniate de plomb
    cas: { 13510-89-9: tsca, 8012-00-8: tsca }
    synonyms: [jaune de Naples, Pigment Yellow 41, lead antimonate]
    classes: [lead-compounds, antimony-compounds]
  - name: molybdate de plomb
    cas: { 10190-55-3: tsca }
    synonyms: [lead molybdate]
    classes: [lead-compounds]
  - name: silicate de plomb
    cas: { 10099-76-0: tsca, 11120-22-2: tsca }
    synonyms: [lead silicate]
    classes: [lead-compounds]
  - name: phosphate de plomb
    cas: { 7446-27-7: canada }
    synonyms: [bis(orthophosphate) de triplomb, lead phosphate]
    classes: [lead-compounds]
  - name: phosphite dibasique de plomb
    cas: { 12141-20-7: tsca, 1344-40-7: pubchem }
    synonyms: [dibasic lead phosphite]
    classes: [lead-compounds]
  - name: phtalate dibasique de plomb
    cas: { 69011-06-9: tsca }
    synonyms: [dibasic lead phthalate]
    classes: [lead-compounds]
  - name: stéarate de plomb
    cas: { 1072-35-1: tsca, 7428-48-0: tsca }
    synonyms: [distéarate de plomb, lead stearate]
    classes: [lead-compounds]
  - name: stéarate dibasique de plomb
    cas: { 12578-12-0: tsca, 56189-09-4: tsca }
    synonyms: [dibasic lead stearate]
    classes: [lead-compounds]
  - name: naphténate de plomb
    cas: { 61790-14-5: tsca }
    synonyms: [siccatif au plomb, lead naphthenate]
    classes: [lead-compounds]
  - name: 2-éthylhexanoate de plomb
    cas: { 301-08-6: tsca }
    synonyms: [octoate de plomb, lead 2-ethylhexanoate]
    classes: [lead-compounds]
  - name: néodécanoate de plomb
    cas: { 27253-28-7: tsca }
    synonyms: [lead neodecanoate]
    classes: [lead-compounds]
  - name: oléate de plomb
    cas: { 1120-46-3: tsca }
    synonyms: [lead oleate]
    classes: [lead-compounds]
  - name: méthanesulfonate de plomb
    cas: { 17570-76-2: clp }
    synonyms: [lead methanesulfonate]
    classes: [lead-compounds]
  - name: thiocyanate de plomb
    cas: { 592-87-0: tsca }
    synonyms: [sulfocyanure de plomb, lead thiocyanate]
    classes: [lead-compounds]
  - name: azoture de plomb
    cas: { 13424-46-9: clp }
    synonyms: [diazoture de plomb, lead azide]
    classes: [lead-compounds]
  - name: styphnate de plomb
    cas: { 15245-44-0: clp }
    synonyms: [trinitrorésorcinate de plomb, tricinate, lead styphnate]
    classes: [lead-compounds]
  - name: titanate de plomb
    cas: { 12060-00-3: tsca }
    synonyms: [lead titanate]
    classes: [lead-compounds]
  - name: zirconate-titanate de plomb
    cas: { 12626-81-2: tsca }
    synonyms: [PZT, lead zirconate titanate]
    classes: [lead-compounds]
  - name: plomb tétraéthyle
    cas: { 78-00-2: sandre }
    synonyms: [tétraéthylplomb, tetraethyllead]
    classes: [lead-compounds]
  - name: plomb tétraméthyle
    cas: { 75-74-1: sandre }
    synonyms: [tétraméthylplomb, tetramethyllead]
    classes: [lead-compounds]
